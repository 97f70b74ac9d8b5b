import LoadingState from '../common/LoadingState';
import { useSetupStep } from '../hooks/useSetupStep';
import customerRoutes from '../screens/customers/routes';
import dashboardRoutes from '../screens/dashboard/routes';
import photoRoutes from '../screens/photos/routes';
import quoteDetailRoutes from '../screens/quotes/detail/routes';
import quoteEditorRoutes from '../screens/quotes/editor/routes';
import quotePreviewRoutes from '../screens/quotes/preview/routes';
import scanRoutes from '../screens/scan/routes';
import accountRoutes from '../screens/settings/account/routes';
import backupRoutes from '../screens/settings/backup/routes';
import settingsRoutes from '../screens/settings/routes';
import RatesSetupScreen from '../screens/settings/setup/RatesSetupScreen';
import ShopSetupScreen from '../screens/settings/setup/ShopSetupScreen';
import MainTabNavigator from './MainTabNavigator';
import StackNavigator from './StackNavigator';

const SETUP_ROUTES = {
  ShopSetup: ShopSetupScreen,
  RatesSetup: RatesSetupScreen,
};

const MAIN_ROUTES = {
  Tabs: MainTabNavigator,
  ...dashboardRoutes,
  ...quoteDetailRoutes,
  ...quoteEditorRoutes,
  ...quotePreviewRoutes,
  ...scanRoutes,
  ...photoRoutes,
  ...customerRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  ...backupRoutes,
};

const AccountNavigator = () => {
  const setupStep = useSetupStep();

  if (setupStep === 'complete') {
    return (
      <StackNavigator key="main" routes={MAIN_ROUTES} initialRouteName="Tabs" />
    );
  }
  if (setupStep === 'shop' || setupStep === 'rates') {
    return (
      <StackNavigator
        key="setup"
        routes={SETUP_ROUTES}
        initialRouteName={setupStep === 'shop' ? 'ShopSetup' : 'RatesSetup'}
      />
    );
  }
  return <LoadingState />;
};

export default AccountNavigator;
