import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useToast } from '../context/ToastProvider';

/** Returns an onLayout handler for a bottom bar. Toasts float above that bar while its screen is focused. */
export const useToastAnchor = () => {
  const { setBottomBarHeight } = useToast();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setBottomBarHeight(height);
    return () => setBottomBarHeight(0);
  }, [height, isFocused, setBottomBarHeight]);

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
};
