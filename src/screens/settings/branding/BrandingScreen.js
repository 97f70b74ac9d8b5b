import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import FormScreen from '../../../common/FormScreen';
import FormTextField from '../../../common/FormTextField';
import QueryScreen from '../../../common/QueryScreen';
import ScreenHeader from '../../../common/ScreenHeader';
import SwatchGrid from '../../../components/SwatchGrid';
import { useAccountServices } from '../../../context/AccountProvider';
import { useToast } from '../../../context/ToastProvider';
import { ACCENT_COLORS } from '../../../domain/branding';
import { BRANDING_SCHEMA } from '../../../domain/validation/brandingSchema';
import { useEditForm } from '../../../hooks/useEditForm';
import { useCurrentRateSet } from '../../../hooks/useRates';
import { useShop } from '../../../hooks/useShop';
import BrandingSample from './BrandingSample';

const AccentColorField = ({ control }) => {
  const { t } = useTranslation('document');
  const { field } = useController({ control, name: 'accentColor' });
  const swatches = ACCENT_COLORS.map(({ key, hex }) => ({
    name: t(`accent_${key}`),
    hex,
  }));

  return (
    <Card title={t('accent_color')}>
      <SwatchGrid
        label={t('accent_color')}
        swatches={swatches}
        selectedName={swatches.find(({ hex }) => hex === field.value)?.name}
        onSelect={({ hex }) => field.onChange(hex)}
      />
    </Card>
  );
};

const BrandingForm = ({ shop, rateSet, header }) => {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { shopService } = useAccountServices();
  const { accentColor, address, taxLabel, taxNumber } = shop;
  const form = useEditForm({
    schema: BRANDING_SCHEMA,
    defaultValues: { accentColor, address, taxLabel, taxNumber },
    save: changes => shopService.saveShop(changes),
    onSaved: () => {
      showToast({ message: t('branding_saved') });
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('save')}
          busy={form.isSubmitting}
          onPress={form.isDirty ? form.submitForm : navigation.goBack}
        />
      }
    >
      <BrandingSample control={control} shop={shop} rateSet={rateSet} />
      <AccentColorField control={control} />
      <Card title={t('printed_details')}>
        <FormTextField
          control={control}
          name="address"
          label={t('address')}
          multiline
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="taxLabel"
          label={t('tax_label')}
          hint={t('tax_label_hint')}
          autoCorrect={false}
          {...form.getNextFieldProps('taxNumber')}
        />
        <FormTextField
          control={control}
          name="taxNumber"
          label={t('tax_number_field')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <AppText variant="secondary" align="center">
        {t('branding_note')}
      </AppText>
    </FormScreen>
  );
};

const BrandingScreen = () => {
  const { t } = useTranslation('document');
  const header = (
    <ScreenHeader
      title={t('branding_title')}
      subtitle={t('branding_subtitle')}
    />
  );

  return (
    <QueryScreen queries={[useShop(), useCurrentRateSet()]} header={header}>
      {(shop, rateSet) => (
        <BrandingForm shop={shop} rateSet={rateSet} header={header} />
      )}
    </QueryScreen>
  );
};

export default BrandingScreen;
