import LoadingState from '../common/LoadingState';
import AccountProvider from '../context/AccountProvider';
import { useSession } from '../hooks/useSession';
import AccountNavigator from './AccountNavigator';
import AuthNavigator from './AuthNavigator';

const RootNavigator = () => {
  const { status, account } = useSession();

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'signedOut') {
    return <AuthNavigator />;
  }
  return (
    <AccountProvider key={account.id}>
      <AccountNavigator />
    </AccountProvider>
  );
};

export default RootNavigator;
