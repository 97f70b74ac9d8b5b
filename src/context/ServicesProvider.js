import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { createServices } from '../services/createServices';
import { createQueryClient } from './createQueryClient';

const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useAdapters = () => useServices().adapters;

const ServicesProvider = ({ adapters, children }) => {
  const [services] = useState(() => createServices(adapters));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    services.sessionService.restoreSession();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
};

export default ServicesProvider;
