import authRoutes from '../screens/auth/routes';
import StackNavigator from './StackNavigator';

const AuthNavigator = () => (
  <StackNavigator routes={authRoutes} initialRouteName="SignIn" />
);

export default AuthNavigator;
