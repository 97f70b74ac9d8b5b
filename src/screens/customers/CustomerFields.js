import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../common/Card';
import FormTextField from '../../common/FormTextField';
import ListCard from '../../common/ListCard';
import SwitchRow from '../../common/SwitchRow';
import ContactFields from '../../components/ContactFields';
import { spacing } from '../../theme';

// Autofill is off because it offers the details of the phone's owner, not the customer's.
const CustomerFields = ({ form, autoFocus }) => {
  const { t } = useTranslation('customers');
  const { control, getNextFieldProps } = form;
  const { field: taxExemptField } = useController({
    control,
    name: 'taxExempt',
  });

  return (
    <>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          placeholder={t('name_placeholder')}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          {...getNextFieldProps('phone')}
        />
        <ContactFields form={form} nextFieldName="notes" />
        <FormTextField
          control={control}
          name="notes"
          label={t('notes')}
          placeholder={t('optional')}
          hint={t('notes_hint')}
          multiline
        />
      </Card>
      <ListCard>
        <SwitchRow
          label={t('tax_exempt')}
          hint={t('tax_exempt_hint')}
          value={taxExemptField.value}
          onValueChange={taxExemptField.onChange}
        />
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

export default CustomerFields;
