import { t } from '../i18n';
import {
  addCalendarDays,
  formatDate,
  getMonthStart,
  getWeekStart,
} from './calendar';
import { getPeriodRange } from './dashboard';

/** Inclusive `{name, fromDate, toDate}` ranges. The range named 'any' has no bounds. */
export const listQuickRanges = today => {
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  return [
    { name: 'any', fromDate: null, toDate: null },
    { name: 'today', fromDate: today, toDate: today },
    { name: 'this_week', fromDate: getWeekStart(today), toDate: today },
    { name: 'this_month', ...getPeriodRange('this_month', today) },
    {
      name: 'last_month',
      fromDate: getMonthStart(lastMonthEnd),
      toDate: lastMonthEnd,
    },
    { name: 'last_30_days', ...getPeriodRange('last_30_days', today) },
    { name: 'last_90_days', ...getPeriodRange('last_90_days', today) },
    {
      name: 'this_year',
      fromDate: `${today.slice(0, 4)}-01-01`,
      toDate: today,
    },
  ];
};

/** Sets `bound`, 'fromDate' or 'toDate'. The other bound follows if the range would be reversed. */
export const setRangeBound = (range, bound, date) => {
  const { fromDate, toDate } = { ...range, [bound]: date };
  const isReversed = fromDate && toDate && fromDate > toDate;
  return isReversed ? { fromDate: date, toDate: date } : { fromDate, toDate };
};

/** Prints the year only when it differs from that of `today`. */
export const formatCompactDate = (date, today, locale) =>
  formatDate(
    date,
    locale,
    date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'long',
  );

/** Returns null for a range with no bounds. */
export const formatDateRange = (range, today, locale) => {
  const fromDate =
    range.fromDate && formatCompactDate(range.fromDate, today, locale);
  const toDate = range.toDate && formatCompactDate(range.toDate, today, locale);
  if (fromDate && toDate) {
    return fromDate === toDate
      ? fromDate
      : t('quotes:dates_between', { fromDate, toDate });
  }
  if (fromDate) {
    return t('quotes:dates_from', { fromDate });
  }
  return toDate ? t('quotes:dates_until', { toDate }) : null;
};

/** The list heading above quotes dated `date`: Today, Yesterday, a week or a month. */
export const getDateGroupTitle = (date, today, locale) => {
  const weekStart = getWeekStart(today);
  if (date === today) {
    return t('quotes:group_today');
  }
  if (date === addCalendarDays(today, -1)) {
    return t('quotes:group_yesterday');
  }
  if (date > today || date < addCalendarDays(weekStart, -7)) {
    return formatDate(date, locale, 'month');
  }
  return t(
    date >= weekStart ? 'quotes:group_this_week' : 'quotes:group_last_week',
  );
};
