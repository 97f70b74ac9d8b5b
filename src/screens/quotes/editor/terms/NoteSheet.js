import { useTranslation } from 'react-i18next';

import FormTextField from '../../../../common/FormTextField';
import { NOTE_FORM } from '../../../../domain/validation/saleTermsForms';
import { useAutosaveForm } from '../shared/useAutosaveForm';
import AutosaveSheet from './AutosaveSheet';

const NoteSheet = ({ sheet, draft }) => {
  const { t } = useTranslation('editor');
  const { quote, updateQuote } = draft;
  const saveNote = note => updateQuote(current => ({ ...current, note }));
  const form = useAutosaveForm({
    definition: NOTE_FORM,
    storedValues: { note: quote.note },
    onSave: ({ note }) => saveNote(note),
  });

  return (
    <AutosaveSheet
      sheet={sheet}
      draft={draft}
      form={form}
      title={t('note_title')}
      onRemove={quote.note !== '' && (() => saveNote(''))}
    >
      <FormTextField
        {...form.getFieldProps('note')}
        label={t('note')}
        hint={t('printed_hint')}
        placeholder={t('note_placeholder')}
        autoFocus
        multiline
      />
    </AutosaveSheet>
  );
};

export default NoteSheet;
