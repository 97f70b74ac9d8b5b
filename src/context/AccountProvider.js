import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

import LoadingState from '../common/LoadingState';
import AccountOpenError from '../components/AccountOpenError';
import { createQueryClient } from './createQueryClient';
import { useServices } from './ServicesProvider';

const AccountContext = createContext(null);

export const useAccountServices = () => useContext(AccountContext);

const AccountScope = ({ services, children }) => {
  // A cache of its own keeps one account's rows from showing in another's screens.
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = services.database.subscribe(() =>
      queryClient.invalidateQueries({ queryKey: ['database'] }),
    );
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [services, queryClient]);

  return (
    <AccountContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
};

/** Keeps the signed-in account open while mounted. */
const AccountProvider = ({ children }) => {
  const { sessionService } = useServices();
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    sessionService.openAccount().then(
      services => isMounted && setResult({ services }),
      error => isMounted && setResult({ error }),
    );
    return () => {
      isMounted = false;
      sessionService.closeAccount();
    };
  }, [sessionService, retryCount]);

  const handleRetry = () => {
    setResult({});
    setRetryCount(retryCount + 1);
  };

  if (result.error) {
    return (
      <AccountOpenError
        error={result.error}
        onRetry={handleRetry}
        onSignOut={sessionService.signOut}
      />
    );
  }
  if (!result.services) {
    return <LoadingState />;
  }
  return <AccountScope services={result.services}>{children}</AccountScope>;
};

export default AccountProvider;
