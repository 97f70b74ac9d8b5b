import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../../../common/FormScreen';
import ScreenHeader from '../../../../common/ScreenHeader';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import SaveErrorNotice from '../shared/SaveErrorNotice';
import LineItemFooter from './LineItemFooter';

/** The frame of a line editor. It asks before the screen closes while `form` holds invalid text. */
const LineItemLayout = ({
  line,
  form,
  subtitle,
  headerRight,
  onDone,
  contentStyle,
  children,
}) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  useLeaveGuard(form.hasInvalidText, form.confirmLeave);

  const handleDone = () => {
    onDone?.();
    navigation.goBack();
  };

  return (
    <FormScreen
      contentStyle={contentStyle}
      header={
        <ScreenHeader
          title={t(`title_${line.lineItem.kind}`)}
          subtitle={subtitle}
          right={headerRight}
        >
          <SaveErrorNotice draft={line.draft} />
        </ScreenHeader>
      }
      footer={
        <LineItemFooter
          line={line}
          hasFieldError={form.hasVisibleError}
          onDone={handleDone}
        />
      }
    >
      {children}
    </FormScreen>
  );
};

export default LineItemLayout;
