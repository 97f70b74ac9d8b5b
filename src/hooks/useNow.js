import { useEffect, useReducer } from 'react';

import { useAdapters } from '../context/ServicesProvider';

/** The current time. The component renders again every `intervalMs`. */
export const useNow = intervalMs => {
  const { clock } = useAdapters();
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const interval = setInterval(forceRender, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return clock.now();
};
