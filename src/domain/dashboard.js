import { addCalendarDays, getMonthStart, getWeekStart } from './calendar';

export const DASHBOARD_PERIODS = ['this_month', 'last_30_days', 'last_90_days'];
export const FOLLOW_UP_DAY_COUNT = 3;

const DAY_COUNT_BY_PERIOD = { last_30_days: 30, last_90_days: 90 };

/** Inclusive calendar dates; today is the last day of every period. */
export const getPeriodRange = (period, today) => ({
  fromDate:
    period === 'this_month'
      ? getMonthStart(today)
      : addCalendarDays(today, 1 - DAY_COUNT_BY_PERIOD[period]),
  toDate: today,
});

const sumField = (rows, field) =>
  rows.reduce((sum, row) => sum + row[field], 0);

const filterByStatus = (rows, status) =>
  rows.filter(row => row.status === status);

const sumCurrencyValues = (sentRows, currency) => {
  const rows = sentRows.filter(row => row.currency === currency);
  return {
    currency,
    sentCents: sumField(rows, 'totalCents'),
    acceptedCents: sumField(filterByStatus(rows, 'accepted'), 'totalCents'),
  };
};

const sumWeeklyValues = (rows, { fromDate, toDate }) => {
  const weeks = [];
  let startDate = getWeekStart(fromDate);
  while (startDate <= toDate) {
    const nextStartDate = addCalendarDays(startDate, 7);
    const weekRows = rows.filter(
      ({ quotedOn }) => quotedOn >= startDate && quotedOn < nextStartDate,
    );
    weeks.push({ startDate, valueCents: sumField(weekRows, 'totalCents') });
    startDate = nextStartDate;
  }
  return weeks;
};

/**
 * `dailyTotals` holds `{status, quotedOn, currency, quoteCount, totalCents}` rows for `range`.
 * Values and weeks are in `currency`; every other currency is listed apart in `otherCurrencies`.
 * `acceptanceRate` is 0 to 1, or null when nothing was sent.
 */
export const summarizePeriod = (dailyTotals, { range, currency }) => {
  const countQuotes = status =>
    sumField(filterByStatus(dailyTotals, status), 'quoteCount');
  const counts = {
    draft: countQuotes('draft'),
    sent: countQuotes('sent'),
    accepted: countQuotes('accepted'),
  };
  const answerableCount = counts.sent + counts.accepted;
  const sentRows = dailyTotals.filter(({ status }) => status !== 'draft');
  const otherCodes = [...new Set(sentRows.map(row => row.currency))].filter(
    code => code !== currency,
  );
  return {
    ...range,
    ...sumCurrencyValues(sentRows, currency),
    counts,
    acceptanceRate:
      answerableCount === 0 ? null : counts.accepted / answerableCount,
    otherCurrencies: otherCodes
      .sort()
      .map(code => sumCurrencyValues(sentRows, code)),
    weeks: sumWeeklyValues(
      sentRows.filter(row => row.currency === currency),
      range,
    ),
  };
};
