import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** State for one BottomSheet. `closeThen(action)` runs `action` once the sheet is gone. */
export const useSheet = () => {
  const [visible, setVisible] = useState(false);
  const pendingActionRef = useRef(null);

  const { open, close, closeThen, runPendingAction } = useMemo(
    () => ({
      open: () => {
        // The sheet gets no event for a keyboard that is already open, and would be under it.
        Keyboard.dismiss();
        pendingActionRef.current = null;
        setVisible(true);
      },
      close: () => setVisible(false),
      closeThen: action => {
        pendingActionRef.current = action;
        setVisible(false);
      },
      runPendingAction: () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        action?.();
      },
    }),
    [],
  );

  return {
    open,
    close,
    closeThen,
    props: { visible, onClose: close, onClosed: runPendingAction },
  };
};
