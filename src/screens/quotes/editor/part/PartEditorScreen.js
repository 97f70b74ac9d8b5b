import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../../common/Card';
import FormTextField from '../../../../common/FormTextField';
import ListCard from '../../../../common/ListCard';
import Stepper from '../../../../common/Stepper';
import SwitchRow from '../../../../common/SwitchRow';
import { COAT_RANGE } from '../../../../domain/limits';
import { isLineItemPriced } from '../../../../domain/lineItems';
import { formatPartArea, joinDetails } from '../../../../domain/lineItemText';
import {
  createPartForm,
  getPartSizeMode,
} from '../../../../domain/validation/lineItemForms';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
import ColorRow from '../color/ColorRow';
import LineItemGate from '../line/LineItemGate';
import LineItemLayout from '../line/LineItemLayout';
import LineItemPhotos from '../line/LineItemPhotos';
import QuantityField from '../line/QuantityField';
import { useLineItemDraft } from '../line/useLineItemDraft';
import ActiveSheet from '../shared/ActiveSheet';
import { useActiveSheet } from '../shared/useActiveSheet';
import { useAutosaveForm } from '../shared/useAutosaveForm';
import PartColorSheet from './PartColorSheet';
import PartSizeCard from './PartSizeCard';

const SHEETS = { color: PartColorSheet };

const PartEditor = ({ line }) => {
  const { t } = useTranslation('editor');
  const { locale } = useFormatters();
  const sheet = useActiveSheet();
  const { lineItem: part, setFields } = line;
  const { description, qty, lengthIn, widthIn, areaSqFt } = part;
  const storedValues = { description, qty, lengthIn, widthIn, areaSqFt };
  const form = useAutosaveForm({
    definition: useMemo(() => createPartForm({ locale }), [locale]),
    storedValues,
    initialValues: { ...storedValues, sizeMode: getPartSizeMode(part) },
    onSave: ({ sizeMode, ...fields }) => setFields(fields),
  });
  // The keyboard covers the area under the size fields, but never the header.
  const subtitle = joinDetails([
    t('part_subtitle'),
    isLineItemPriced(part) && formatPartArea(part, locale),
  ]);

  return (
    <>
      <LineItemLayout line={line} form={form} subtitle={subtitle}>
        <Card style={styles.fields}>
          <FormTextField
            {...form.getFieldProps('description')}
            label={t('description')}
            placeholder={t('part_description_placeholder')}
          />
          <QuantityField form={form} qty={qty} />
        </Card>
        <PartSizeCard line={line} form={form} />
        <ListCard>
          <ColorRow
            title={t('color')}
            colorText={part.color ?? t('color_empty')}
            hex={part.colorHex}
            actionLabel={t(part.color ? 'change' : 'choose')}
            onPress={() => sheet.open('color')}
          />
          <Stepper
            {...COAT_RANGE}
            inline
            label={t('coats')}
            value={part.coats}
            onChange={coats => setFields({ coats })}
            style={styles.coats}
          />
          <SwitchRow
            label={t('blast')}
            value={part.blast}
            onValueChange={blast => setFields({ blast })}
          />
        </ListCard>
        <ListCard>
          <LineItemPhotos line={line} />
        </ListCard>
      </LineItemLayout>
      <ActiveSheet components={SHEETS} sheet={sheet} line={line} />
    </>
  );
};

const PartEditorScreen = ({ route }) => {
  const line = useLineItemDraft('part', route.params);

  return (
    <LineItemGate line={line}>
      <PartEditor line={line} />
    </LineItemGate>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  coats: { paddingVertical: spacing.sm },
});

export default PartEditorScreen;
