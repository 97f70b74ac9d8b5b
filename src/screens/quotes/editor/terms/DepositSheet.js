import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hasDeposit, removeDeposit } from '../../../../domain/saleTerms';
import {
  applyDepositValues,
  createDepositForm,
  getDepositChoices,
  getDepositValues,
} from '../../../../domain/validation/saleTermsForms';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useAutosaveForm } from '../shared/useAutosaveForm';
import AmountOrPercentField from './AmountOrPercentField';
import AutosaveSheet from './AutosaveSheet';

const SUGGESTED_PERCENTS = [25, 30, 50, 100];

const getHintKey = (quote, totals) => {
  if (!hasDeposit(quote)) {
    return 'deposit_hint';
  }
  return quote.depositCents > totals.depositCents
    ? 'deposit_capped'
    : 'deposit_balance';
};

const DepositSheet = ({ sheet, draft }) => {
  const { t } = useTranslation('editor');
  const { locale, formatAmount } = useFormatters();
  const { quote, totals, updateQuote } = draft;
  const { currency } = quote;
  const storedValues = getDepositValues(quote);
  const form = useAutosaveForm({
    definition: useMemo(
      () => createDepositForm({ locale, currency }),
      [locale, currency],
    ),
    storedValues,
    initialValues: { ...storedValues, ...getDepositChoices(quote) },
    onSave: values =>
      updateQuote(current => applyDepositValues(current, values)),
  });

  return (
    <AutosaveSheet
      sheet={sheet}
      draft={draft}
      form={form}
      title={t('deposit')}
      subtitle={t('quote_total', {
        total: formatAmount(totals.totalCents, currency),
      })}
      onRemove={hasDeposit(quote) && (() => updateQuote(removeDeposit))}
    >
      <AmountOrPercentField
        form={form}
        currency={currency}
        suggestedPercents={SUGGESTED_PERCENTS}
        hint={t(getHintKey(quote, totals), {
          deposit: formatAmount(totals.depositCents, currency),
          balance: formatAmount(
            totals.totalCents - totals.depositCents,
            currency,
          ),
        })}
      />
    </AutosaveSheet>
  );
};

export default DepositSheet;
