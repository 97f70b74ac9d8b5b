import { useEffect } from 'react';
import { Platform } from 'react-native';

import { durationsMs } from '../theme';

/**
 * Returns the `autoFocus` prop for the TextInput at `inputRef`. Android opens no keyboard for
 * a modal whose window is not focused yet, so there the input is focused after the transition.
 */
export const useAutoFocus = (inputRef, shouldFocus) => {
  const isDeferred = shouldFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isDeferred) {
      return undefined;
    }
    const timeout = setTimeout(
      () => inputRef.current?.focus(),
      durationsMs.enter,
    );
    return () => clearTimeout(timeout);
  }, [inputRef, isDeferred]);

  return shouldFocus && !isDeferred;
};
