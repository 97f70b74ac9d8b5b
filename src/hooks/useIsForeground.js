import { useEffect, useState } from 'react';

import { useAdapters } from '../context/ServicesProvider';

export const useIsForeground = () => {
  const { appState } = useAdapters();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.subscribe(setIsForeground), [appState]);
  return isForeground;
};
