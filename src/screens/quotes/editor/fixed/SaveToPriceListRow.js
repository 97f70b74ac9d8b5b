import { useTranslation } from 'react-i18next';

import IconTile from '../../../../common/IconTile';
import ListRow from '../../../../common/ListRow';
import { useAccountServices } from '../../../../context/AccountProvider';
import {
  canAddToPriceList,
  findPriceListMatch,
  getPriceListFields,
} from '../../../../domain/priceList';
import { useDialogMutation } from '../../../../hooks/useDialogMutation';
import { usePriceList } from '../../../../hooks/usePriceList';
import { useUnitPriceFormatter } from '../line/useUnitPriceFormatter';

const SaveToPriceListRow = ({ lineItem, currency, hasInvalidText }) => {
  const { t } = useTranslation('editor');
  const { priceListService } = useAccountServices();
  const formatUnitPrice = useUnitPriceFormatter(currency);
  const { data: items = [], refetch } = usePriceList();
  const saveItem = useDialogMutation({
    mutationFn: fields => priceListService.saveItem(fields),
    // The row stays busy until the list has the item, so a second tap cannot add it twice.
    onSuccess: () => refetch(),
  });
  const listedItem = findPriceListMatch(items, lineItem);
  const { unitPriceCents, unit } = lineItem;

  if (hasInvalidText || !canAddToPriceList(lineItem)) {
    return (
      <ListRow
        leading={<IconTile icon="playlist-plus" tone="neutral" />}
        title={t('save_to_price_list')}
        subtitle={t('save_to_price_list_blocked')}
      />
    );
  }
  if (!listedItem) {
    return (
      <ListRow
        aria-label={t('save_to_price_list')}
        icon="playlist-plus"
        title={t('save_to_price_list')}
        subtitle={t('save_to_price_list_hint')}
        trailing={null}
        busy={saveItem.isPending}
        onPress={() => saveItem.mutate(getPriceListFields(lineItem))}
      />
    );
  }

  const listedPriceText = t('listed_price', {
    price: formatUnitPrice(listedItem.unitPriceCents, unit),
  });
  if (listedItem.unitPriceCents === unitPriceCents) {
    return (
      <ListRow
        leading={<IconTile icon="playlist-check" tone="success" />}
        title={t('in_price_list')}
        subtitle={listedPriceText}
      />
    );
  }
  return (
    <ListRow
      aria-label={t('update_price_list')}
      accessibilityHint={listedPriceText}
      icon="playlist-edit"
      title={t('update_price_list')}
      subtitle={listedPriceText}
      trailing={null}
      busy={saveItem.isPending}
      onPress={() => saveItem.mutate({ id: listedItem.id, unitPriceCents })}
    />
  );
};

export default SaveToPriceListRow;
