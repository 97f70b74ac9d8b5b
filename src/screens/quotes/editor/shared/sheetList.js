import { StyleSheet } from 'react-native';

import { spacing } from '../../../../theme';

export const sheetListStyles = StyleSheet.create({
  search: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  row: { paddingVertical: spacing.sm },
});

/** Props for a list under a sheet's search field: one tap picks a row while the keyboard is open. */
export const SHEET_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  contentContainerStyle: sheetListStyles.content,
};
