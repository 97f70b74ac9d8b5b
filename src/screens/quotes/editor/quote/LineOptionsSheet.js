import { useTranslation } from 'react-i18next';

import ActionSheet from '../../../../common/ActionSheet';
import { getLineItemTitle } from '../../../../domain/lineItemText';
import { useFormatters } from '../../../../hooks/useFormatters';

const LineOptionsSheet = ({ sheet, lineActions }) => {
  const { t } = useTranslation('editor');
  const { locale } = useFormatters();
  const lineItem = sheet.subject;

  return (
    <ActionSheet
      {...sheet.props}
      title={getLineItemTitle(lineItem, locale)}
      actions={[
        {
          label: t('edit_line'),
          icon: 'pencil-outline',
          onPress: () => lineActions.openLine(lineItem),
        },
        {
          label: t('copy_line'),
          hint: t('copy_line_hint'),
          icon: 'content-copy',
          onPress: () => lineActions.copyLine(lineItem),
        },
        {
          label: t('remove_line'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => lineActions.removeLine(lineItem),
        },
      ]}
    />
  );
};

export default LineOptionsSheet;
