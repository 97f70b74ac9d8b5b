import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/** While `isGuarded`, the screen is removed only after `confirmLeave()` resolves true. */
export const useLeaveGuard = (isGuarded, confirmLeave) => {
  const navigation = useNavigation();
  const isConfirmingRef = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isConfirmingRef.current) {
      return;
    }
    isConfirmingRef.current = true;
    const isConfirmed = await confirmLeave();
    isConfirmingRef.current = false;
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
};
