import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../../common/Card';
import Screen from '../../../../common/Screen';
import SectionTitle from '../../../../common/SectionTitle';
import TotalsTable from '../../../../components/TotalsTable';
import { setCustomer } from '../../../../domain/quoteEdits';
import CustomerCard from '../customer/CustomerCard';
import CustomerPickerSheet from '../customer/CustomerPickerSheet';
import NewCustomerSheet from '../customer/NewCustomerSheet';
import { usePresetCustomer } from '../customer/usePresetCustomer';
import PriceListSheet from '../fixed/PriceListSheet';
import ActiveSheet from '../shared/ActiveSheet';
import { useActiveSheet } from '../shared/useActiveSheet';
import AdjustmentSheet from '../terms/AdjustmentSheet';
import DepositSheet from '../terms/DepositSheet';
import NoteSheet from '../terms/NoteSheet';
import SaleTerms from '../terms/SaleTerms';
import AddItemSheet from './AddItemSheet';
import AddItemTiles from './AddItemTiles';
import LineItemList from './LineItemList';
import LineOptionsSheet from './LineOptionsSheet';
import OutdatedRatesNotice from './OutdatedRatesNotice';
import QuoteFooter from './QuoteFooter';
import QuoteHeader from './QuoteHeader';
import QuoteOptionsSheet from './QuoteOptionsSheet';
import { useDraftActions } from './useDraftActions';
import { isLongQuote, useLineActions } from './useLineActions';
import { useSubtotalRows } from './useSubtotalRows';

const SHEETS = {
  customerPicker: CustomerPickerSheet,
  newCustomer: NewCustomerSheet,
  addItem: AddItemSheet,
  priceList: PriceListSheet,
  lineOptions: LineOptionsSheet,
  quoteOptions: QuoteOptionsSheet,
  adjustment: AdjustmentSheet,
  deposit: DepositSheet,
  note: NoteSheet,
};

const QuoteEditor = ({ draft, presetCustomerId }) => {
  const { t } = useTranslation('editor');
  const { quote, totals, updateQuote } = draft;
  const sheet = useActiveSheet();
  const { open: openSheet } = sheet;
  const customerId = usePresetCustomer(draft, presetCustomerId);
  const lineActions = useLineActions(draft, () => openSheet('priceList'));
  const draftActions = useDraftActions(draft);
  const { pinnedRows, scrollingRows } = useSubtotalRows(draft);

  const handleSelectCustomer = customer =>
    updateQuote(current => setCustomer(current, customer));

  const handleOpenLineOptions = useCallback(
    lineItem => openSheet('lineOptions', lineItem),
    [openSheet],
  );

  const listHeader = (
    <>
      <OutdatedRatesNotice draft={draft} />
      <CustomerCard
        quote={quote}
        customerId={customerId}
        onSelect={handleSelectCustomer}
        onOpenPicker={() => openSheet('customerPicker')}
        onCreate={() => openSheet('newCustomer')}
      />
      {isLongQuote(quote) ? (
        <SectionTitle
          title={t('items_with_count', { count: quote.lineItems.length })}
          actionLabel={t('add_item')}
          onAction={() => openSheet('addItem')}
        />
      ) : (
        <SectionTitle title={t('items')} />
      )}
    </>
  );

  const listFooter = (
    <>
      <AddItemTiles actions={lineActions.addActions} />
      <SaleTerms draft={draft} onOpenSheet={openSheet} />
      {scrollingRows && (
        <Card>
          <TotalsTable compact rows={scrollingRows} />
        </Card>
      )}
    </>
  );

  return (
    <Screen>
      <QuoteHeader
        draft={draft}
        onOpenOptions={() => openSheet('quoteOptions')}
      />
      <LineItemList
        draft={draft}
        header={listHeader}
        footer={listFooter}
        onOpen={lineActions.openLine}
        onOpenOptions={handleOpenLineOptions}
      />
      <QuoteFooter
        quote={{ ...quote, customerId }}
        totals={totals}
        subtotalRows={pinnedRows}
        onPreview={draftActions.previewDraft}
      />
      <ActiveSheet
        components={SHEETS}
        sheet={sheet}
        draft={draft}
        lineActions={lineActions}
        draftActions={draftActions}
        onSelectCustomer={handleSelectCustomer}
      />
    </Screen>
  );
};

export default QuoteEditor;
