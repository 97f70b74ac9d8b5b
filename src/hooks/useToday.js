import { useSyncExternalStore } from 'react';

import { useAdapters } from '../context/ServicesProvider';
import { getToday } from '../domain/calendar';

/** The local date, read again at every render and when the app returns to the foreground. */
export const useToday = () => {
  const { appState, clock } = useAdapters();
  return useSyncExternalStore(appState.subscribe, () => getToday(clock));
};
