import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useQuoteDraft } from '../../../../hooks/useQuoteDraft';
import DraftGate from '../shared/DraftGate';
import QuoteEditor from './QuoteEditor';

const QuoteEditorScreen = ({ route }) => {
  const { t } = useTranslation('editor');
  const [newQuoteId] = useState(() => createUuid());
  const { quoteId = newQuoteId, customerId } = route.params ?? {};
  const draft = useQuoteDraft(quoteId);

  return (
    <DraftGate draft={draft} title={t('quote')}>
      <QuoteEditor key={quoteId} draft={draft} presetCustomerId={customerId} />
    </DraftGate>
  );
};

export default QuoteEditorScreen;
