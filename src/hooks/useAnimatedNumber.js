import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { durationsMs } from '../theme';
import { useReduceMotion } from './useReduceMotion';

/** Returns an Animated.Value that eases to `targetValue` whenever that changes. */
export const useAnimatedNumber = (targetValue, initialValue = targetValue) => {
  const shouldReduceMotion = useReduceMotion();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const lastTargetRef = useRef(initialValue);

  useEffect(() => {
    if (lastTargetRef.current === targetValue) {
      return;
    }
    lastTargetRef.current = targetValue;
    Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: shouldReduceMotion ? 0 : durationsMs.enter,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [animatedValue, shouldReduceMotion, targetValue]);

  return animatedValue;
};
