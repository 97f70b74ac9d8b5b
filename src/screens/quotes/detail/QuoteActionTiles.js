import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionTile from '../../../common/ActionTile';
import Row from '../../../common/Row';
import {
  useDeleteDraft,
  useDuplicateQuote,
} from '../../../hooks/useQuoteActions';
import { useMarkSentAction } from '../../../hooks/useQuoteStatusActions';
import ContactTile from './ContactTile';

const QuoteActionTiles = ({ quote, customer, canSend }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const duplicateMutation = useDuplicateQuote();
  const deleteDraft = useDeleteDraft();
  const markSentAction = useMarkSentAction(quote);
  const isDraft = quote.status === 'draft';

  // One element serves both actions, so its double-tap guard outlives the status change.
  const sendTileProps = isDraft
    ? { icon: 'send-check-outline', label: t('mark_sent'), ...markSentAction }
    : {
        icon: 'share-variant-outline',
        label: t('share_again'),
        onPress: () =>
          navigation.navigate('QuotePreview', { quoteId: quote.id }),
      };

  return (
    <Row>
      {(!isDraft || canSend) && <ActionTile {...sendTileProps} />}
      <ActionTile
        icon="content-copy"
        label={t('duplicate')}
        busy={duplicateMutation.isPending}
        onPress={() => duplicateMutation.mutate(quote.id)}
      />
      {isDraft ? (
        <ActionTile
          icon="trash-can-outline"
          tone="danger"
          label={t('delete')}
          onPress={() => deleteDraft(quote, navigation.goBack)}
        />
      ) : (
        <ContactTile customer={customer} />
      )}
    </Row>
  );
};

export default QuoteActionTiles;
