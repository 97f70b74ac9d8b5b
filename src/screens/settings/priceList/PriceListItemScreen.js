import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import FormScreen from '../../../common/FormScreen';
import IconButton from '../../../common/IconButton';
import QueryScreen from '../../../common/QueryScreen';
import ScreenHeader from '../../../common/ScreenHeader';
import { useAccountServices } from '../../../context/AccountProvider';
import { useDialog } from '../../../context/DialogProvider';
import { useToast } from '../../../context/ToastProvider';
import { formatDecimal } from '../../../domain/decimal';
import { formatAmountInput } from '../../../domain/money';
import { createPriceListItemSchema } from '../../../domain/validation/priceListItemSchema';
import { useEditForm } from '../../../hooks/useEditForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePriceList } from '../../../hooks/usePriceList';
import { useShop } from '../../../hooks/useShop';
import PriceListItemFields from './PriceListItemFields';

const NEW_ITEM_VALUES = {
  description: '',
  unit: 'each',
  unitPriceCents: '',
  defaultQty: '1',
};

const buildFormValues = (item, currency, locale) => ({
  description: item.description,
  unit: item.unit,
  unitPriceCents: formatAmountInput(item.unitPriceCents, currency, locale),
  defaultQty: formatDecimal(item.defaultQty, locale),
});

const PriceListItemForm = ({ itemId, item, currency, title }) => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();
  const { priceListService } = useAccountServices();
  const { locale } = useFormatters();
  const schema = useMemo(
    () => createPriceListItemSchema({ locale, currency }),
    [locale, currency],
  );
  const isNew = !itemId;

  const closeWithToast = message => {
    showToast({ message });
    navigation.goBack();
  };

  const form = useEditForm({
    schema,
    defaultValues: item
      ? buildFormValues(item, currency, locale)
      : NEW_ITEM_VALUES,
    save: changes => priceListService.saveItem({ id: itemId, ...changes }),
    onSaved: () => closeWithToast(t('item_saved')),
  });

  const handleDelete = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('delete_item_title'),
      message: t('delete_item_message'),
      confirmLabel: t('delete'),
      icon: 'trash-can-outline',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await priceListService.deleteItem(itemId);
      form.allowLeave();
      closeWithToast(t('item_deleted'));
    } catch (error) {
      dialog.showError(error);
    }
  };

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={title}
          right={
            !isNew && (
              <IconButton
                icon="trash-can-outline"
                label={t('delete_item')}
                onPress={handleDelete}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('save_item')}
          busy={form.isSubmitting}
          onPress={isNew || form.isDirty ? form.submitForm : navigation.goBack}
        />
      }
    >
      <PriceListItemFields
        form={form}
        schema={schema}
        currency={currency}
        autoFocus={isNew}
      />
      {!isNew && (
        <AppText variant="secondary" align="center">
          {t('price_list_note')}
        </AppText>
      )}
    </FormScreen>
  );
};

const PriceListItemScreen = ({ route }) => {
  const { t } = useTranslation('settings');
  const itemId = route.params?.itemId;
  const title = t(itemId ? 'edit_item' : 'new_item');

  return (
    <QueryScreen
      queries={[useShop(), usePriceList()]}
      header={<ScreenHeader title={title} />}
    >
      {({ currency }, items) => (
        <PriceListItemForm
          itemId={itemId}
          item={items.find(({ id }) => id === itemId)}
          currency={currency}
          title={title}
        />
      )}
    </QueryScreen>
  );
};

export default PriceListItemScreen;
