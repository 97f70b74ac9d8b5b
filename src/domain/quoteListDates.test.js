import {
  formatDateRange,
  getDateGroupTitle,
  listQuickRanges,
  setRangeBound,
} from './quoteListDates';

const FRIDAY = '2027-01-15';

describe('getDateGroupTitle', () => {
  it.each([
    ['2027-01-15', 'Today'],
    ['2027-01-14', 'Yesterday'],
    ['2027-01-11', 'Earlier this week'],
    ['2027-01-10', 'Last week'],
    ['2027-01-04', 'Last week'],
    ['2027-01-03', 'January 2027'],
    ['2027-02-01', 'February 2027'],
  ])('files %s under %s', (date, expectedTitle) => {
    expect(getDateGroupTitle(date, FRIDAY, 'en-US')).toBe(expectedTitle);
  });
});

describe('listQuickRanges', () => {
  it.each([
    [FRIDAY, '2026-12-01', '2026-12-31'],
    ['2028-03-31', '2028-02-01', '2028-02-29'],
  ])('covers the whole month before %s', (today, fromDate, toDate) => {
    expect(listQuickRanges(today)).toContainEqual({
      name: 'last_month',
      fromDate,
      toDate,
    });
  });
});

describe('setRangeBound', () => {
  it('moves the other bound when the range would be reversed', () => {
    const range = { fromDate: '2027-01-10', toDate: FRIDAY };

    expect(setRangeBound(range, 'toDate', '2027-01-02')).toEqual({
      fromDate: '2027-01-02',
      toDate: '2027-01-02',
    });
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2026-12-17', FRIDAY, 'Dec 17, 2026 – Jan 15'],
    [FRIDAY, FRIDAY, 'Jan 15'],
    [FRIDAY, null, 'From Jan 15'],
    [null, FRIDAY, 'Up to Jan 15'],
    [null, null, null],
  ])('formats %s to %s as %s', (fromDate, toDate, expectedText) => {
    expect(formatDateRange({ fromDate, toDate }, FRIDAY, 'en-US')).toBe(
      expectedText,
    );
  });
});
