import {
  hasAnyQuote,
  listFollowUpPage,
  sumDailyTotals,
} from '../database/repositories/quoteListRepository';
import { findShop } from '../database/repositories/shopRepository';
import { addCalendarDays, getToday } from '../domain/calendar';
import {
  FOLLOW_UP_DAY_COUNT,
  getPeriodRange,
  summarizePeriod,
} from '../domain/dashboard';

const FOLLOW_UP_PREVIEW_COUNT = 3;
const PAGE_SIZE = 30;

export const createDashboardService = ({ database, adapters: { clock } }) => {
  const readFollowUps = (sql, page) => {
    const today = getToday(clock);
    return listFollowUpPage(
      sql,
      { today, latestSentOn: addCalendarDays(today, -FOLLOW_UP_DAY_COUNT) },
      page,
    );
  };

  return {
    getDashboard: period =>
      database.read(async sql => {
        const range = getPeriodRange(period, getToday(clock));
        const { currency } = await findShop(sql);
        return {
          ...summarizePeriod(await sumDailyTotals(sql, range), {
            range,
            currency,
          }),
          hasAnyQuote: await hasAnyQuote(sql),
          followUps: await readFollowUps(sql, {
            offset: 0,
            limit: FOLLOW_UP_PREVIEW_COUNT,
          }),
        };
      }),

    listFollowUps: ({ cursor } = {}) =>
      database.read(sql =>
        readFollowUps(sql, { offset: cursor ?? 0, limit: PAGE_SIZE }),
      ),
  };
};
