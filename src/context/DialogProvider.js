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

const QueuedDialog = ({ options, onSettled }) => {
  const [isConfirmed, setIsConfirmed] = useState(null);

  return (
    <Dialog
      {...options}
      visible={isConfirmed === null}
      onConfirm={() => setIsConfirmed(current => current ?? true)}
      onCancel={() => setIsConfirmed(current => current ?? false)}
      onClosed={() => onSettled(isConfirmed)}
    />
  );
};

/** Shows one dialog at a time. Each promise resolves after its dialog has fully closed. */
export const DialogProvider = ({ children }) => {
  const [requests, setRequests] = useState([]);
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
  const handleSettled = isConfirmed => {
    setRequests(current => current.slice(1));
    request.resolve(isConfirmed);
  };
  const dialog = request ? (
    <QueuedDialog
      key={request.id}
      options={request.options}
      onSettled={handleSettled}
    />
  ) : null;
  const activeOutletId = outletIds[outletIds.length - 1];

  return (
    <DialogContext value={dialogApi}>
      <OutletContext value={{ dialog, activeOutletId, registerOutlet }}>
        {children}
      </OutletContext>
      {activeOutletId === undefined && dialog}
    </DialogContext>
  );
};

export const useDialog = () => useContext(DialogContext);

/**
 * iOS presents a second modal only from inside the first. A modal calls this hook and
 * renders the result, which is the current dialog while that modal is the topmost one.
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
