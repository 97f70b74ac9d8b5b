import { filterColors, RAL_CLASSIC_COLORS } from './colors';

it.each(['9005', 'ral9005', 'RAL 9005', 'jet black'])(
  'finds RAL 9005 by %p',
  searchText => {
    expect(filterColors(RAL_CLASSIC_COLORS, searchText)).toMatchObject([
      { name: 'RAL 9005 Jet black' },
    ]);
  },
);

it('has a six-digit hex value for every RAL color', () => {
  expect(
    RAL_CLASSIC_COLORS.filter(({ hex }) => !/^#[0-9a-f]{6}$/i.test(hex)),
  ).toEqual([]);
});
