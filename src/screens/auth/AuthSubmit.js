import { useTranslation } from 'react-i18next';

import Button from '../../common/Button';
import Notice from '../../common/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import { getErrorMessage } from '../../domain/errors';

const isRetryable = ({ status }) => !status || status >= 500;

/** The submit button, under the last failure or the offline notice. */
const AuthSubmit = ({ label, error, isPending, onSubmit }) => {
  const { t } = useTranslation('account');

  return (
    <>
      {error ? (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={isRetryable(error) ? t('common:retry') : undefined}
          onAction={onSubmit}
        />
      ) : (
        <OfflineNotice message={t('auth_offline')} />
      )}
      <Button label={label} busy={isPending} onPress={onSubmit} />
    </>
  );
};

export default AuthSubmit;
