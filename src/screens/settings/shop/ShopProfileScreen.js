import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import FormScreen from '../../../common/FormScreen';
import QueryScreen from '../../../common/QueryScreen';
import ScreenHeader from '../../../common/ScreenHeader';
import { useAccountServices } from '../../../context/AccountProvider';
import { useToast } from '../../../context/ToastProvider';
import {
  buildShopFormValues,
  createShopSchema,
} from '../../../domain/validation/shopSchema';
import { useEditForm } from '../../../hooks/useEditForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsImportingLogo } from '../../../hooks/useLogoImport';
import { useShop } from '../../../hooks/useShop';
import ShopFields from './ShopFields';

const ShopProfileForm = ({ shop, header }) => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { shopService } = useAccountServices();
  const { locale } = useFormatters();
  const isImportingLogo = useIsImportingLogo();
  const schema = useMemo(() => createShopSchema(locale), [locale]);

  const handleSaved = (savedShop, changes) => {
    if (changes.currency) {
      navigation.replace('Rates', { isCurrencyReview: true });
      return;
    }
    showToast({ message: t('shop_saved') });
    navigation.goBack();
  };

  const form = useEditForm({
    schema,
    defaultValues: buildShopFormValues(shop, locale),
    save: changes => shopService.saveShop(changes),
    onSaved: handleSaved,
  });

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('save')}
          busy={form.isSubmitting || isImportingLogo}
          onPress={form.isDirty ? form.submitForm : navigation.goBack}
        />
      }
    >
      <ShopFields
        form={form}
        schema={schema}
        currencyChangedHint={t('currency_changed_hint')}
      />
      <AppText variant="secondary" align="center">
        {t('shop_profile_note')}
      </AppText>
    </FormScreen>
  );
};

const ShopProfileScreen = () => {
  const { t } = useTranslation('settings');
  const header = <ScreenHeader title={t('shop_profile')} />;

  return (
    <QueryScreen queries={[useShop()]} header={header}>
      {shop => <ShopProfileForm shop={shop} header={header} />}
    </QueryScreen>
  );
};

export default ShopProfileScreen;
