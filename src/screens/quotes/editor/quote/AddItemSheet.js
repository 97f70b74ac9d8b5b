import { useTranslation } from 'react-i18next';

import ActionSheet from '../../../../common/ActionSheet';

const AddItemSheet = ({ sheet, lineActions }) => {
  const { t } = useTranslation('editor');

  return (
    <ActionSheet
      {...sheet.props}
      title={t('add_item')}
      actions={lineActions.addActions}
    />
  );
};

export default AddItemSheet;
