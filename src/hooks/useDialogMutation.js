import { useMutation } from '@tanstack/react-query';

import { useDialog } from '../context/DialogProvider';

/** A mutation that shows its failure in the dialog. */
export const useDialogMutation = options => {
  const dialog = useDialog();
  return useMutation({
    // The dialog's promise is not returned, or the mutation would stay pending until it closes.
    onError: error => {
      dialog.showError(error);
    },
    ...options,
  });
};
