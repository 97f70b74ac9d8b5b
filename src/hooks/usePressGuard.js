import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Wraps `onPress` to ignore the second tap of a double tap, and any tap while its promise is pending. */
export const usePressGuard = onPress => {
  const isPendingRef = useRef(false);
  const lastTimestampRef = useRef(null);

  return event => {
    const timestamp = event?.timeStamp;
    const isDoubleTap =
      Boolean(lastTimestampRef.current) &&
      timestamp - lastTimestampRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (isPendingRef.current || isDoubleTap) {
      return;
    }
    lastTimestampRef.current = timestamp;

    const result = onPress?.();
    if (typeof result?.finally === 'function') {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };
};
