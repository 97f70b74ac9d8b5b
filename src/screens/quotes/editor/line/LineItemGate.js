import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../../common/EmptyState';
import FormScreen from '../../../../common/FormScreen';
import ScreenHeader from '../../../../common/ScreenHeader';
import DraftGate from '../shared/DraftGate';

/** Renders `children` while `line`, from useLineItemDraft, is editable, and otherwise the reason. */
const LineItemGate = ({ line, children }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const title = t(`title_${line.lineItem.kind}`);

  return (
    <DraftGate draft={line.draft} title={title}>
      {line.isRemoved ? (
        <FormScreen header={<ScreenHeader title={title} />}>
          <EmptyState
            icon="trash-can-outline"
            title={t('line_removed_title')}
            message={t('line_removed_message')}
            actionLabel={t('back_to_quote')}
            onAction={navigation.goBack}
          />
        </FormScreen>
      ) : (
        children
      )}
    </DraftGate>
  );
};

export default LineItemGate;
