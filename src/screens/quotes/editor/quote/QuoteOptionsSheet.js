import { useTranslation } from 'react-i18next';

import ActionSheet from '../../../../common/ActionSheet';
import { canExemptFromTax } from '../../../../domain/saleTerms';

// The terms are also under the last line, which is far down on a long quote.
const TERM_SHEETS = [
  { name: 'adjustment', labelKey: 'adjustment', icon: 'tag-outline' },
  { name: 'deposit', labelKey: 'deposit', icon: 'cash' },
  { name: 'note', labelKey: 'note_title', icon: 'note-text-outline' },
];

const QuoteOptionsSheet = ({ sheet, draft, draftActions }) => {
  const { t } = useTranslation('editor');
  const { quote, updateQuote } = draft;
  const isNew = quote.number === null;
  const storedDraftOnly = {
    disabled: isNew,
    hint: isNew ? t('nothing_saved') : undefined,
  };

  return (
    <ActionSheet
      {...sheet.props}
      title={t('quote_options')}
      actions={[
        ...TERM_SHEETS.map(({ name, labelKey, icon }) => ({
          label: t(labelKey),
          icon,
          onPress: () => sheet.open(name),
        })),
        canExemptFromTax(quote) && {
          label: t('tax_exempt'),
          icon: 'percent-outline',
          onPress: () =>
            updateQuote(current => ({ ...current, taxExempt: true })),
        },
        {
          ...storedDraftOnly,
          label: t('duplicate_draft'),
          icon: 'content-copy',
          onPress: draftActions.duplicateDraft,
        },
        {
          ...storedDraftOnly,
          label: t('delete_draft'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: draftActions.deleteDraft,
        },
      ]}
    />
  );
};

export default QuoteOptionsSheet;
