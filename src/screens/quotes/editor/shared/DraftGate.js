import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../../common/EmptyState';
import ErrorState from '../../../../common/ErrorState';
import FormScreen from '../../../../common/FormScreen';
import LoadingState from '../../../../common/LoadingState';
import Notice from '../../../../common/Notice';
import ScreenHeader from '../../../../common/ScreenHeader';
import { formatQuoteNumber } from '../../../../domain/quoteNumber';

const UnavailableDraft = ({ draft: { quote, loadError, retryLoad } }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();

  if (!quote) {
    return loadError ? (
      <ErrorState error={loadError} onRetry={retryLoad} />
    ) : (
      <LoadingState />
    );
  }
  if (quote.deleted) {
    return (
      <EmptyState
        icon="trash-can-outline"
        title={t('deleted_title')}
        message={t('deleted_message')}
        actionLabel={t('back_to_quotes')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Quotes' })}
      />
    );
  }
  return (
    <EmptyState
      icon="lock-outline"
      title={t(`locked_title_${quote.status}`, {
        number: formatQuoteNumber(quote.number),
      })}
      message={t(`locked_message_${quote.status}`)}
      actionLabel={t('view_quote')}
      onAction={() => {
        navigation.popToTop();
        navigation.navigate('QuoteDetail', { quoteId: quote.id });
      }}
    />
  );
};

/** Renders `children` while `draft`, from useQuoteDraft, is editable, and otherwise the reason. */
const DraftGate = ({ draft, title, children }) => {
  const { t } = useTranslation('editor');
  const { quote, saveError } = draft;

  if (quote?.status === 'draft' && !quote.deleted) {
    return children;
  }
  return (
    <FormScreen header={<ScreenHeader title={title} />}>
      {saveError && <Notice tone="warning" message={t('change_refused')} />}
      <UnavailableDraft draft={draft} />
    </FormScreen>
  );
};

export default DraftGate;
