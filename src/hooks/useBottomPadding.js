import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Padding for a bar on the bottom edge. The safe-area inset is dropped while the keyboard covers it. */
export const useBottomPadding = () => {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return isKeyboardVisible
    ? spacing.md
    : Math.max(insets.bottom + spacing.xs, spacing.lg);
};
