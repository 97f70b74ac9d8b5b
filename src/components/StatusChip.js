import { useTranslation } from 'react-i18next';

import Badge from '../common/Badge';

const STATUS_TONES = { draft: 'neutral', sent: 'info', accepted: 'success' };

const StatusChip = ({ status, style }) => {
  const { t } = useTranslation('quotes');

  return (
    <Badge
      label={t(`status_${status}`)}
      tone={STATUS_TONES[status]}
      style={style}
    />
  );
};

export default StatusChip;
