import { useTranslation } from 'react-i18next';

import SwitchRow from '../../common/SwitchRow';

const BackupSwitch = ({ value, onValueChange }) => {
  const { t } = useTranslation('backup');

  return (
    <SwitchRow
      label={t('switch_label')}
      hint={t(value ? 'switch_on_hint' : 'switch_off_hint')}
      value={value}
      onValueChange={onValueChange}
    />
  );
};

export default BackupSwitch;
