import { useTranslation } from 'react-i18next';

import Notice from '../../../../common/Notice';
import { getErrorMessage, UserError } from '../../../../domain/errors';

const SaveErrorNotice = ({ draft: { saveError, flushUpdates } }) => {
  const { t } = useTranslation('editor');

  if (!saveError) {
    return null;
  }
  // The draft store drops an update that a rule refused, so there is nothing to retry.
  if (saveError instanceof UserError) {
    return (
      <Notice
        tone="danger"
        title={t('change_refused')}
        message={getErrorMessage(saveError)}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={t('save_failed_title')}
      message={t('save_failed_message')}
      actionLabel={t('save_retry')}
      onAction={flushUpdates}
    />
  );
};

export default SaveErrorNotice;
