import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { durationsMs } from '../theme';
import { useReduceMotion } from './useReduceMotion';

// Upper bound on the wait for Modal's onDismiss. Android never sends it and needs no wait.
const DISMISS_TIMEOUT_MS = Platform.OS === 'ios' ? 200 : 0;

/**
 * Drives a modal through `closed` → `open` → `dismissing` → `dismissed` → `closed`.
 * The exit animation runs in `open`; `dismissing` waits for the native modal to go,
 * because iOS drops anything presented before then. `onClosed` fires in `dismissed`.
 */
export const useOverlayTransition = (
  visible,
  onClosed,
  initialPhase = 'closed',
) => {
  const shouldReduceMotion = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useState(initialPhase);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  if (visible && phase !== 'open') {
    setPhase('open');
  }

  useEffect(() => {
    if (phase !== 'open') {
      return undefined;
    }
    const fullDurationMs = visible ? durationsMs.enter : durationsMs.exit;
    const durationMs = shouldReduceMotion ? 0 : fullDurationMs;
    Animated.timing(progress, {
      toValue: visible ? 1 : 0,
      duration: durationMs,
      easing: visible ? Easing.out(Easing.cubic) : Easing.in(Easing.quad),
      useNativeDriver: true,
    }).start();
    // A timer ends the phase: an interrupted animation must not leave an invisible modal open.
    const timeout = visible
      ? undefined
      : setTimeout(() => setPhase('dismissing'), durationMs);
    return () => clearTimeout(timeout);
  }, [phase, progress, shouldReduceMotion, visible]);

  useEffect(() => {
    if (phase !== 'dismissing') {
      return undefined;
    }
    const timeout = setTimeout(() => setPhase('dismissed'), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  useEffect(() => {
    if (phase === 'dismissed') {
      progress.setValue(0);
      setPhase('closed');
      notifyClosed();
    }
  }, [phase, progress]);

  return {
    progress,
    isModalVisible: phase === 'open',
    isPresented: phase !== 'closed',
    handleDismiss: () =>
      setPhase(current => (current === 'dismissing' ? 'dismissed' : current)),
  };
};
