import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../domain/errors';
import EmptyState from './EmptyState';

const ErrorState = ({ error, title, message, onRetry, ...emptyStateProps }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('load_failed')}
      message={message ?? getErrorMessage(error)}
      actionLabel={onRetry && t('retry')}
      actionIcon="refresh"
      onAction={onRetry}
      {...emptyStateProps}
    />
  );
};

export default ErrorState;
