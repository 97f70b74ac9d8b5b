import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../../context/DialogProvider';
import { useToast } from '../../../../context/ToastProvider';
import {
  useDeleteDraft,
  useDuplicateQuote,
} from '../../../../hooks/useQuoteActions';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';

/** The ways out of the quote editor. Each waits for pending changes, and reports when they fail. */
export const useDraftActions = draft => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const dialog = useDialog();
  const { hideToast } = useToast();
  const duplicateQuote = useDuplicateQuote();
  const confirmAndDeleteDraft = useDeleteDraft();
  const { quote, isSaving, saveError, flushUpdates } = draft;

  useLeaveGuard(
    isSaving || Boolean(saveError),
    async () =>
      (await flushUpdates()) ||
      dialog.confirm({
        title: t('leave_unsaved_title'),
        message: t('leave_unsaved_message'),
        confirmLabel: t('leave_unsaved_confirm'),
        cancelLabel: t('common:unsaved_keep'),
        destructive: true,
      }),
  );

  const runWhenSaved = async action => {
    if (await flushUpdates()) {
      action();
      return;
    }
    await dialog.alert({
      title: t('save_failed_title'),
      message: t('save_failed_message'),
      icon: 'alert-circle-outline',
      tone: 'danger',
    });
  };

  const openPreview = () => {
    // An Undo that is still on offer would change the quote under the preview.
    hideToast();
    navigation.navigate('QuotePreview', { quoteId: quote.id });
  };

  // Quote Detail below the editor could be showing the deleted draft.
  const leaveDeletedDraft = () => {
    const { routes, index } = navigation.getState();
    const { name, params } = routes[index - 1];
    const isBelowDeleted =
      name === 'QuoteDetail' && params.quoteId === quote.id;
    navigation.pop(isBelowDeleted ? 2 : 1);
  };

  return {
    previewDraft: () => runWhenSaved(openPreview),
    duplicateDraft: () => runWhenSaved(() => duplicateQuote.mutate(quote.id)),
    deleteDraft: () => confirmAndDeleteDraft(quote, leaveDeletedDraft),
  };
};
