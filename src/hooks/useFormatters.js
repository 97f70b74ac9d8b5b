import { useMemo } from 'react';

import { useAdapters } from '../context/ServicesProvider';
import { formatDate, formatTime, getLocalDate } from '../domain/calendar';
import { formatDecimal, formatPercent } from '../domain/decimal';
import {
  formatAmount,
  formatAmountInput,
  formatWholeAmount,
  getCurrencySymbol,
} from '../domain/money';

/** The domain's formatters, bound to the device's locale and time zone. */
export const useFormatters = () => {
  const adapters = useAdapters();
  const locale = adapters.locale.getLocale();
  const timeZone = adapters.clock.getTimeZone();
  return useMemo(
    () => ({
      locale,
      formatAmount: (cents, currency) => formatAmount(cents, currency, locale),
      formatWholeAmount: (cents, currency) =>
        formatWholeAmount(cents, currency, locale),
      formatAmountInput: (cents, currency) =>
        formatAmountInput(cents, currency, locale),
      getCurrencySymbol: currency => getCurrencySymbol(currency, locale),
      formatDecimal: value => formatDecimal(value, locale),
      formatPercent: value => formatPercent(value, locale),
      formatDate: (date, style) => formatDate(date, locale, style),
      formatTime: timestamp => formatTime(timestamp, locale, timeZone),
      getLocalDate: timestamp => getLocalDate(timestamp, timeZone),
    }),
    [locale, timeZone],
  );
};
