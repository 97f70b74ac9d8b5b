import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A "date" in this module is a local calendar date, 'YYYY-MM-DD'. It sorts as text.

const FORMAT_OPTIONS = {
  numeric: { year: 'numeric', month: '2-digit', day: '2-digit' },
  long: { year: 'numeric', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
};

const formatsByKey = new Map();

const getFormat = (style, locale, timeZone) => {
  const key = `${style} ${locale} ${timeZone}`;
  if (!formatsByKey.has(key)) {
    formatsByKey.set(
      key,
      new Intl.DateTimeFormat(locale, { ...FORMAT_OPTIONS[style], timeZone }),
    );
  }
  return formatsByKey.get(key);
};

const toDateText = dateObject =>
  formatISO(dateObject, { representation: 'date' });

export const getLocalDate = (timestamp, timeZone) => {
  const [month, day, year] = getFormat('numeric', 'en-US', timeZone)
    .format(timestamp)
    .split('/');
  return `${year}-${month}-${day}`;
};

export const getToday = clock => getLocalDate(clock.now(), clock.getTimeZone());

export const addCalendarDays = (date, dayCount) =>
  toDateText(addDays(parseISO(date), dayCount));

export const countDaysBetween = (fromDate, toDate) =>
  differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));

/** The Monday on or before `date`. */
export const getWeekStart = date => toDateText(startOfISOWeek(parseISO(date)));

export const getMonthStart = date => `${date.slice(0, 7)}-01`;

/** `style` is 'long' (Jan 9, 2027), 'short' (Jan 9) or 'month' (January 2027). */
export const formatDate = (date, locale, style = 'long') =>
  getFormat(style, locale, 'UTC').format(Date.parse(date));

export const formatTime = (timestamp, locale, timeZone) =>
  getFormat('time', locale, timeZone).format(timestamp);
