import { useSyncExternalStore } from 'react';

import { useAdapters } from '../context/ServicesProvider';

export const useIsOnline = () => {
  const { network } = useAdapters();
  return useSyncExternalStore(network.subscribe, network.isOnline);
};
