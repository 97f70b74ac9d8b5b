import { groupColorChoices, searchColorChoices } from './colorChoices';

const SAVED_COLORS = Array.from({ length: 12 }, (_, index) => ({
  name: `PSB-${100 + index}`,
  hex: '#000000',
}));

it('lists the ten most recent colors', () => {
  expect(groupColorChoices(SAVED_COLORS).recentColors).toEqual(
    SAVED_COLORS.slice(0, 10),
  );
});

it('finds a saved color that is no longer recent', () => {
  expect(searchColorChoices(SAVED_COLORS, 'psb-111')).toEqual([
    SAVED_COLORS[11],
  ]);
});

it('replaces a common powder with a saved color of the same name', () => {
  const savedColor = { name: 'candy red', hex: '#990000' };

  expect(searchColorChoices([savedColor], 'Candy Red')).toEqual([savedColor]);
});

it('finds a RAL grey by the spelling gray', () => {
  expect(searchColorChoices([], 'anthracite gray')).toMatchObject([
    { name: 'RAL 7016 Anthracite grey' },
  ]);
});
