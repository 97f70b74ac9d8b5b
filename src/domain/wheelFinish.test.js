import { buildWheelLine } from '../../dev/seed/lineItemBuilders';
import {
  applyScannedSections,
  findSection,
  removeSection,
  setSectionColor,
  setSectionStage,
  setWheelColor,
} from './wheelFinish';

const BLUE = { name: 'Blue', hex: '#0000FF' };

const getStages = wheel =>
  Object.fromEntries(
    wheel.sections.map(({ section, stage }) => [section, stage]),
  );
const buildTwoToneWheel = () =>
  buildWheelLine({ sectionColors: { spokes: 'Black', lip: 'Red' } });

it('gives a new color the lowest unused stage', () => {
  expect(getStages(buildTwoToneWheel())).toEqual({ spokes: 1, lip: 2 });
});

it('gives a color in use its existing stage, whatever its case', () => {
  const wheel = setSectionColor(buildTwoToneWheel(), 'face', {
    name: 'RED',
    hex: null,
  });

  expect(getStages(wheel).face).toBe(2);
});

it('keeps a recolored lone section at stage 1', () => {
  const wheel = setSectionColor(
    buildWheelLine({ sectionColors: { lip: 'Red' } }),
    'lip',
    BLUE,
  );

  expect(getStages(wheel)).toEqual({ lip: 1 });
});

it('recomputes default stages when a section is removed', () => {
  expect(getStages(removeSection(buildTwoToneWheel(), 'spokes'))).toEqual({
    lip: 1,
  });
});

it('recomputes default stages when recoloring removes a color', () => {
  const wheel = setSectionColor(buildTwoToneWheel(), 'spokes', {
    name: 'Red',
    hex: null,
  });

  expect(getStages(wheel)).toEqual({ spokes: 1, lip: 1 });
});

it('keeps a chosen stage when another color is removed', () => {
  const wheel = removeSection(
    setSectionStage(buildTwoToneWheel(), 'lip', 2),
    'spokes',
  );

  expect(getStages(wheel)).toEqual({ lip: 2 });
});

it('puts a section color after every whole-wheel stage', () => {
  const wheel = buildWheelLine({
    color: 'Candy Red',
    stageCount: 2,
    sectionColors: { lip: 'Black' },
  });

  expect(getStages(wheel)).toEqual({ lip: 3 });
});

it('moves a default stage up when the whole-wheel color is chosen last', () => {
  const wheel = setWheelColor(
    buildWheelLine({ sectionColors: { lip: 'Red' } }),
    BLUE,
  );

  expect(getStages(wheel)).toEqual({ lip: 2 });
});

it('keeps the color of a section that a rescan confirms', () => {
  const wheel = applyScannedSections(buildTwoToneWheel(), [
    { section: 'lip', confidence: 0.9 },
  ]);

  expect(wheel.sections).toMatchObject([
    { section: 'lip', color: 'Red', detected: true },
  ]);
});

it('does not mark a manually added section as detected', () => {
  const wheel = applyScannedSections(buildWheelLine(), [
    { section: 'barrel', confidence: null },
  ]);

  expect(findSection(wheel, 'barrel').detected).toBe(false);
});
