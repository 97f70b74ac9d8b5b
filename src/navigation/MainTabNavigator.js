import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import CustomersScreen from '../screens/customers/CustomersScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import QuotesScreen from '../screens/quotes/list/QuotesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TabBar from './TabBar';

const TABS = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    titleKey: 'tab_dashboard',
    icon: 'view-dashboard',
  },
  {
    name: 'Quotes',
    component: QuotesScreen,
    titleKey: 'tab_quotes',
    icon: 'file-document',
  },
  {
    name: 'Customers',
    component: CustomersScreen,
    titleKey: 'tab_customers',
    icon: 'account-multiple',
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    titleKey: 'tab_settings',
    icon: 'cog',
  },
];

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const MainTabNavigator = () => {
  const { t } = useTranslation();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), icon }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default MainTabNavigator;
