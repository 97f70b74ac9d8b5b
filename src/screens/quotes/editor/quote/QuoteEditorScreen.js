import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useQuoteDraft } from '../../../../hooks/useQuoteDraft';
import DraftGate from '../shared/DraftGate';
import QuoteEditor from './QuoteEditor';

const QuoteEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation('editor');
  const [newQuoteId] = useState(() => createUuid());
  const { quoteId = newQuoteId, customerId } = route.params ?? {};
  const draft = useQuoteDraft(quoteId);
  const isSent = Boolean(draft.quote) && draft.quote.status !== 'draft';
  const isPreviewOpenRef = useRef(false);

  const handleOpenPreview = () => {
    isPreviewOpenRef.current = true;
    navigation.navigate('QuotePreview', { quoteId });
  };

  // Going back from a preview that sent the quote leads to its details, not to a locked editor.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isPreviewOpenRef.current && isSent) {
          navigation.popTo('QuoteDetail', { quoteId });
        }
        isPreviewOpenRef.current = false;
      }),
    [isSent, navigation, quoteId],
  );

  return (
    <DraftGate draft={draft} title={t('quote')}>
      <QuoteEditor
        key={quoteId}
        draft={draft}
        presetCustomerId={customerId}
        onOpenPreview={handleOpenPreview}
      />
    </DraftGate>
  );
};

export default QuoteEditorScreen;
