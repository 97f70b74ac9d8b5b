import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../context/DialogProvider';
import { useLeaveGuard } from './useLeaveGuard';

/** Confirms before the screen is removed while `isDirty`. Call `allowLeave()` before navigating after a save. */
export const useUnsavedChangesGuard = (isDirty, dialogText = {}) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const isLeaveAllowedRef = useRef(false);

  const confirmDiscard = () =>
    dialog.confirm({
      title: t('unsaved_title'),
      message: t('unsaved_message'),
      confirmLabel: t('unsaved_discard'),
      cancelLabel: t('unsaved_keep'),
      icon: 'pencil-off-outline',
      destructive: true,
      ...dialogText,
    });

  useLeaveGuard(isDirty, () => isLeaveAllowedRef.current || confirmDiscard());

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);

  return { allowLeave };
};
