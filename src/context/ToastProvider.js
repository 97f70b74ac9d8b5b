import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Toast from '../common/Toast';
import { spacing } from '../theme';

const DEFAULT_DURATION_MS = 4000;

const ToastContext = createContext(null);

/** Shows one toast at a time; a new toast replaces the current one. */
export const ToastProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const nextToastIdRef = useRef(0);

  const toastApi = useMemo(
    () => ({
      showToast: ({ durationMs = DEFAULT_DURATION_MS, ...options }) =>
        setToast({ ...options, durationMs, id: nextToastIdRef.current++ }),
      hideToast: () => setToast(null),
      setBottomBarHeight,
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeout = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  const handleAction = () => {
    setToast(null);
    toast.onAction();
  };

  const bottom = Math.max(bottomBarHeight, insets.bottom) + spacing.md;

  return (
    <ToastContext value={toastApi}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom }]}>
          <Toast key={toast.id} {...toast} onAction={handleAction} />
        </View>
      )}
    </ToastContext>
  );
};

export const useToast = () => useContext(ToastContext);

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.page,
    left: spacing.page,
    pointerEvents: 'box-none',
  },
});
