import { useTranslation } from 'react-i18next';

import Notice from '../common/Notice';
import { useIsOnline } from '../hooks/useIsOnline';

const OfflineNotice = ({ message, style }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={message ?? t('offline')}
      style={style}
    />
  );
};

export default OfflineNotice;
