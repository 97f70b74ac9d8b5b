import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../common/AppText';
import FormTextField from '../../../../common/FormTextField';
import IconButton from '../../../../common/IconButton';
import ListCard from '../../../../common/ListCard';
import SwitchRow from '../../../../common/SwitchRow';
import WheelDiagram from '../../../../components/WheelDiagram';
import { describeWheelFinish } from '../../../../domain/lineItemText';
import { WHEEL_FORM } from '../../../../domain/validation/lineItemForms';
import { spacing } from '../../../../theme';
import LineItemGate from '../line/LineItemGate';
import LineItemLayout from '../line/LineItemLayout';
import LineItemPhotos from '../line/LineItemPhotos';
import { useLineItemDraft } from '../line/useLineItemDraft';
import ActiveSheet from '../shared/ActiveSheet';
import { useActiveSheet } from '../shared/useActiveSheet';
import { useAutosaveForm } from '../shared/useAutosaveForm';
import DiameterSheet from './DiameterSheet';
import StageSheet from './StageSheet';
import WheelColorSheet from './WheelColorSheet';
import WheelFinishCard from './WheelFinishCard';
import WheelSteppers from './WheelSteppers';

const DRAWING_SIZE = 168;
const SHEETS = {
  color: WheelColorSheet,
  stage: StageSheet,
  diameter: DiameterSheet,
};

const WheelEditor = ({ line }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const sheet = useActiveSheet();
  const { lineItem: wheel, setFields, storeLineItem } = line;
  const form = useAutosaveForm({
    definition: WHEEL_FORM,
    storedValues: { description: wheel.description },
    onSave: setFields,
  });

  const handleOpenColor = sectionName => sheet.open('color', sectionName);

  const handleScan = () => {
    storeLineItem();
    navigation.navigate('PhotoScan', {
      quoteId: line.draft.quote.id,
      lineItemId: wheel.id,
    });
  };

  return (
    <>
      <LineItemLayout
        line={line}
        form={form}
        subtitle={describeWheelFinish(wheel)}
        headerRight={
          <IconButton
            icon="line-scan"
            label={t('scan_wheel')}
            onPress={handleScan}
          />
        }
        onDone={storeLineItem}
        contentStyle={styles.content}
      >
        <View style={styles.drawing}>
          <WheelDiagram
            wheel={wheel}
            size={DRAWING_SIZE}
            label={t('wheel_drawing')}
            selectedSection={sheet.subject}
            onPressSection={handleOpenColor}
            hasShadow
          />
          <AppText variant="secondary">{t('tap_section')}</AppText>
        </View>
        <WheelSteppers
          line={line}
          onOpenDiameters={() => sheet.open('diameter')}
        />
        <WheelFinishCard
          wheel={wheel}
          onOpenColor={handleOpenColor}
          onOpenStage={sectionName => sheet.open('stage', sectionName)}
        />
        <ListCard>
          <SwitchRow
            label={t('stripping')}
            value={wheel.stripping}
            onValueChange={stripping => setFields({ stripping })}
          />
        </ListCard>
        <ListCard>
          <LineItemPhotos line={line} />
          <FormTextField
            {...form.getFieldProps('description')}
            label={t('description')}
            placeholder={t('wheel_description_placeholder')}
            style={styles.description}
          />
        </ListCard>
      </LineItemLayout>
      <ActiveSheet components={SHEETS} sheet={sheet} line={line} />
    </>
  );
};

const WheelEditorScreen = ({ route }) => {
  const line = useLineItemDraft('wheel', route.params);

  return (
    <LineItemGate line={line}>
      <WheelEditor line={line} />
    </LineItemGate>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.md },
  drawing: { alignItems: 'center', gap: spacing.sm },
  description: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});

export default WheelEditorScreen;
