import { useTranslation } from 'react-i18next';

import IconButton from '../../../../common/IconButton';
import ScreenHeader from '../../../../common/ScreenHeader';
import { formatQuoteNumber } from '../../../../domain/quoteNumber';
import SaveErrorNotice from '../shared/SaveErrorNotice';

const getStatusKey = ({ quote, isSaving, saveError }) => {
  if (saveError) {
    return 'status_failed';
  }
  if (isSaving) {
    return 'status_saving';
  }
  return quote.number === null ? 'status_new' : 'status_saved';
};

const QuoteHeader = ({ draft, onOpenOptions }) => {
  const { t } = useTranslation('editor');
  const { number } = draft.quote;

  return (
    <ScreenHeader
      title={
        number === null
          ? t('new_quote')
          : t('quote_title', { number: formatQuoteNumber(number) })
      }
      subtitle={t(getStatusKey(draft))}
      right={
        <IconButton
          icon="dots-horizontal"
          label={t('quote_options')}
          onPress={onOpenOptions}
        />
      }
    >
      <SaveErrorNotice draft={draft} />
    </ScreenHeader>
  );
};

export default QuoteHeader;
