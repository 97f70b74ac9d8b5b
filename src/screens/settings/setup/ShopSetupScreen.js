import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/Button';
import FormScreen from '../../../common/FormScreen';
import ListCard from '../../../common/ListCard';
import QueryScreen from '../../../common/QueryScreen';
import ScreenHeader from '../../../common/ScreenHeader';
import SignOutFooter from '../../../components/SignOutFooter';
import { useAccountServices } from '../../../context/AccountProvider';
import { useAdapters } from '../../../context/ServicesProvider';
import { createDefaultShop } from '../../../domain/shop';
import {
  buildShopFormValues,
  createShopSetupSchema,
} from '../../../domain/validation/shopSchema';
import { useBackupStatus } from '../../../hooks/useBackup';
import { useEditForm } from '../../../hooks/useEditForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useIsImportingLogo } from '../../../hooks/useLogoImport';
import { useSession } from '../../../hooks/useSession';
import { useShop } from '../../../hooks/useShop';
import BackupSwitch from '../../backup/BackupSwitch';
import ShopFields from '../shop/ShopFields';

const FULL_TITLE_MIN_WIDTH = 280;

/** `savedShop` is null until the first Continue; Back from the rates step edits it. */
const ShopSetupForm = ({ savedShop, backupStatus, header }) => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const adapters = useAdapters();
  const { account } = useSession();
  const { shopService, syncService } = useAccountServices();
  const { locale } = useFormatters();
  const isImportingLogo = useIsImportingLogo();
  const schema = useMemo(() => createShopSetupSchema(locale), [locale]);
  const shop = savedShop ?? {
    ...createDefaultShop(adapters.locale.getCurrency()),
    email: account.email,
  };

  const saveSetup = async (changes, values) => {
    const { backupEnabled, ...shopFields } = savedShop ? changes : values;
    // The switch is stored first, because saving the shop starts an upload while backup is on.
    if (backupEnabled !== undefined) {
      await syncService.setBackupEnabled(backupEnabled);
    }
    await shopService.saveShop(shopFields);
  };

  const form = useEditForm({
    schema,
    defaultValues: {
      ...buildShopFormValues(shop, locale),
      backupEnabled: backupStatus.isEnabled,
    },
    save: saveSetup,
    onSaved: () => navigation.navigate('RatesSetup'),
  });
  const { field: backupField } = useController({
    control: form.control,
    name: 'backupEnabled',
  });

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('continue')}
          trailingIcon="arrow-right"
          busy={form.isSubmitting || isImportingLogo}
          onPress={form.submitForm}
        />
      }
    >
      <ShopFields form={form} schema={schema} />
      <ListCard>
        <BackupSwitch
          value={backupField.value}
          onValueChange={backupField.onChange}
        />
      </ListCard>
      <SignOutFooter />
    </FormScreen>
  );
};

const ShopSetupScreen = () => {
  const { t } = useTranslation('settings');
  const isNarrow = useIsNarrowLayout(FULL_TITLE_MIN_WIDTH);
  const header = (
    <ScreenHeader
      title={t(isNarrow ? 'shop_setup_title_short' : 'shop_setup_title')}
      subtitle={t('setup_step', { step: 1 })}
      onBack={null}
    />
  );

  return (
    <QueryScreen queries={[useShop(), useBackupStatus()]} header={header}>
      {(savedShop, backupStatus) => (
        <ShopSetupForm
          savedShop={savedShop}
          backupStatus={backupStatus}
          header={header}
        />
      )}
    </QueryScreen>
  );
};

export default ShopSetupScreen;
