import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import Dialog from '../common/Dialog';
import { getErrorMessage } from '../domain/errors';
import { t } from '../i18n';

const DialogContext = createContext(null);
const OutletContext = createContext(null);

const createDialogApi = enqueueDialog => ({
  confirm: ({
    destructive = false,
    icon,
    confirmLabel,
    cancelLabel,
    ...options
  }) =>
    enqueueDialog({
      destructive,
      tone: destructive ? 'danger' : 'primary',
      icon: icon ?? (destructive ? 'alert-outline' : 'help-circle-outline'),
      confirmLabel: confirmLabel ?? t('ok'),
      cancelLabel: cancelLabel ?? t('cancel'),
      ...options,
    }),
  alert: options =>
    enqueueDialog({
      icon: 'information-outline',
      confirmLabel: t('ok'),
      ...options,
    }),
  showError: (error, title) =>
    enqueueDialog({
      title: title ?? t('action_failed'),
      message: getErrorMessage(error),
      icon: 'alert-circle-outline',
      tone: 'danger',
      confirmLabel: t('ok'),
    }),
});

/** Shows one dialog at a time. Each promise resolves after its dialog has fully closed. */
export const DialogProvider = ({ children }) => {
  const [requests, setRequests] = useState([]);
  // Null until the user answers the current dialog.
  const [isConfirmed, setIsConfirmed] = useState(null);
  const [outletIds, setOutletIds] = useState([]);
  const nextRequestIdRef = useRef(0);

  const dialogApi = useMemo(
    () =>
      createDialogApi(
        options =>
          new Promise(resolve => {
            const id = nextRequestIdRef.current++;
            Keyboard.dismiss();
            setRequests(current => [...current, { id, options, resolve }]);
          }),
      ),
    [],
  );

  const registerOutlet = useCallback(outletId => {
    setOutletIds(current => [...current, outletId]);
    return () => setOutletIds(current => current.filter(id => id !== outletId));
  }, []);

  const [request] = requests;
  const activeOutletId = outletIds[outletIds.length - 1];
  const isOpen = isConfirmed === null;

  const handleCancel = () => setIsConfirmed(current => current ?? false);

  const handleClosed = () => {
    setRequests(current => current.slice(1));
    setIsConfirmed(null);
    request.resolve(isConfirmed);
  };

  const element = request && (
    <Dialog
      key={request.id}
      {...request.options}
      visible={isOpen}
      inline={activeOutletId !== undefined}
      onConfirm={() => setIsConfirmed(current => current ?? true)}
      onCancel={handleCancel}
      onClosed={handleClosed}
    />
  );
  const dialog = element && { element, isOpen, cancel: handleCancel };

  return (
    <DialogContext value={dialogApi}>
      <OutletContext value={{ dialog, activeOutletId, registerOutlet }}>
        {children}
      </OutletContext>
      {activeOutletId === undefined && element}
    </DialogContext>
  );
};

export const useDialog = () => useContext(DialogContext);

/**
 * Gives the topmost presented modal the current dialog, as `{ element, isOpen, cancel }`.
 * The element has no native modal of its own: when two nested modals unmount together,
 * iOS dismisses only the inner one, and the outer one then blocks every touch.
 */
export const useDialogOutlet = isPresented => {
  const outletId = useId();
  const { dialog, activeOutletId, registerOutlet } = useContext(OutletContext);

  useEffect(
    () => (isPresented ? registerOutlet(outletId) : undefined),
    [isPresented, outletId, registerOutlet],
  );

  return activeOutletId === outletId ? dialog : null;
};
