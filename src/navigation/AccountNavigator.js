import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import { useSetupStep } from '../hooks/useSetupStep';
import RestoreScreen from '../screens/backup/RestoreScreen';
import customerRoutes from '../screens/customers/routes';
import dashboardRoutes from '../screens/dashboard/routes';
import photoRoutes from '../screens/photos/routes';
import quoteDetailRoutes from '../screens/quotes/detail/routes';
import quoteEditorRoutes from '../screens/quotes/editor/routes';
import quotePreviewRoutes from '../screens/quotes/preview/routes';
import scanRoutes from '../screens/scan/routes';
import accountRoutes from '../screens/settings/account/routes';
import settingsRoutes from '../screens/settings/routes';
import RatesSetupScreen from '../screens/settings/setup/RatesSetupScreen';
import ShopSetupScreen from '../screens/settings/setup/ShopSetupScreen';
import MainTabNavigator from './MainTabNavigator';
import StackNavigator from './StackNavigator';

const RESTORE_ROUTES = { Restore: RestoreScreen };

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
};

const renderStep = setupStep => {
  if (setupStep === 'restore') {
    return <StackNavigator key="restore" routes={RESTORE_ROUTES} />;
  }
  if (setupStep === 'complete') {
    return (
      <StackNavigator key="main" routes={MAIN_ROUTES} initialRouteName="Tabs" />
    );
  }
  return (
    <StackNavigator
      key="setup"
      routes={SETUP_ROUTES}
      initialRouteName={setupStep === 'shop' ? 'ShopSetup' : 'RatesSetup'}
    />
  );
};

const AccountNavigator = () => {
  const { data: setupStep, error, refetch } = useSetupStep();

  // A failed refetch keeps the known step, so it never unmounts the open screens.
  if (setupStep) {
    return renderStep(setupStep);
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <LoadingState />
  );
};

export default AccountNavigator;
