import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomActionBar from '../../../common/BottomActionBar';
import Button from '../../../common/Button';
import Row from '../../../common/Row';
import {
  useMarkAcceptedAction,
  useRevertAction,
} from '../../../hooks/useQuoteStatusActions';

const DraftButtons = ({ quote, canSend }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const params = { quoteId: quote.id };

  return (
    <Row align="stretch">
      <Button
        variant={canSend ? 'secondary' : 'primary'}
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => navigation.navigate('QuoteEditor', params)}
        style={styles.button}
      />
      {canSend && (
        <Button
          trailingIcon="arrow-right"
          label={t('preview')}
          onPress={() => navigation.navigate('QuotePreview', params)}
          style={styles.button}
        />
      )}
    </Row>
  );
};

const SentButtons = ({ quote, markAcceptedAction }) => {
  const { t } = useTranslation('quotes');
  const revertAction = useRevertAction(quote);

  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('revert')}
        style={styles.button}
        {...revertAction}
      />
      <Button
        label={t('mark_accepted')}
        style={styles.button}
        {...markAcceptedAction}
      />
    </Row>
  );
};

const QuoteActionBar = ({ quote, canSend }) => {
  // Called here because SentButtons is unmounted while Undo is offered.
  const markAcceptedAction = useMarkAcceptedAction(quote);

  if (quote.status === 'accepted') {
    return null;
  }
  return (
    <BottomActionBar>
      {quote.status === 'draft' ? (
        <DraftButtons quote={quote} canSend={canSend} />
      ) : (
        <SentButtons quote={quote} markAcceptedAction={markAcceptedAction} />
      )}
    </BottomActionBar>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default QuoteActionBar;
