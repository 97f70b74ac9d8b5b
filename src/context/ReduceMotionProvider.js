import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReduceMotionContext = createContext(false);

// The setting is read asynchronously, so it is read once here, before anything animates.
export const ReduceMotionProvider = ({ children }) => {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>
  );
};
