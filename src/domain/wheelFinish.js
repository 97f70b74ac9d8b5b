import { STAGE_RANGE } from './limits';
import { normalizeSearchText } from './search';

// A wheel is cured once per stage. Its whole-wheel finish takes stages 1 to stageCount, and each
// section has one stage, which is a default unless `stageChosen` is true.

export const WHEEL_SECTIONS = ['spokes', 'lip', 'face', 'barrel'];

const isSameColor = (first, second) =>
  Boolean(first && second) &&
  normalizeSearchText(first) === normalizeSearchText(second);

const createSection = section => ({
  section,
  color: null,
  colorHex: null,
  stage: 1,
  stageChosen: false,
  detected: false,
  confidence: null,
});

export const findSection = (wheel, sectionName) =>
  wheel.sections.find(({ section }) => section === sectionName) ?? null;

const omitSection = (sections, sectionName) =>
  sections.filter(({ section }) => section !== sectionName);

const sortSections = sections =>
  WHEEL_SECTIONS.flatMap(name =>
    sections.filter(({ section }) => section === name),
  );

const putSection = (wheel, section) => ({
  ...wheel,
  sections: sortSections([
    ...omitSection(wheel.sections, section.section),
    section,
  ]),
});

export const getHighestStage = ({ stageCount = 1, sections }) =>
  Math.max(stageCount, ...sections.map(({ stage }) => stage));

/** Distinct color names, the whole-wheel color first. */
export const listWheelColors = wheel => {
  const names = [wheel, ...wheel.sections]
    .map(({ color }) => color)
    .filter(Boolean);
  const keys = names.map(normalizeSearchText);
  return names.filter((name, index) => keys.indexOf(keys[index]) === index);
};

const getDefaultStage = (color, wheel, otherSections) => {
  if (!color) {
    return 1;
  }
  if (isSameColor(color, wheel.color)) {
    return wheel.stageCount;
  }
  const sameColorSection = otherSections.find(other =>
    isSameColor(other.color, color),
  );
  if (sameColorSection) {
    return sameColorSection.stage;
  }
  const usedStages = otherSections
    .filter(other => other.color || other.stageChosen)
    .map(other => other.stage);
  const hasWholeFinish = Boolean(wheel.color) || wheel.stageCount > 1;
  let stage = hasWholeFinish ? wheel.stageCount + 1 : 1;
  while (usedStages.includes(stage)) {
    stage += 1;
  }
  return Math.min(stage, STAGE_RANGE.max);
};

const recomputeDefaultStages = wheel => {
  const sections = wheel.sections.filter(({ stageChosen }) => stageChosen);
  const defaultedSections = wheel.sections
    .filter(({ stageChosen }) => !stageChosen)
    .sort((first, second) => first.stage - second.stage);
  for (const section of defaultedSections) {
    sections.push({
      ...section,
      stage: getDefaultStage(section.color, wheel, sections),
    });
  }
  return { ...wheel, sections: sortSections(sections) };
};

/** Sets the whole-wheel color to `{name, hex}`, or clears it with null. */
export const setWheelColor = (wheel, color) =>
  recomputeDefaultStages({
    ...wheel,
    color: color?.name ?? null,
    colorHex: color?.hex ?? null,
  });

export const setWheelStageCount = (wheel, stageCount) =>
  recomputeDefaultStages({ ...wheel, stageCount });

/** Colors a section with `{name, hex}`, adding the section when the wheel lacks it. */
export const setSectionColor = (wheel, sectionName, { name, hex }) => {
  const previous =
    findSection(wheel, sectionName) ?? createSection(sectionName);
  const stage = previous.stageChosen
    ? previous.stage
    : getDefaultStage(name, wheel, omitSection(wheel.sections, sectionName));
  const updated = putSection(wheel, {
    ...previous,
    color: name,
    colorHex: hex,
    stage,
  });
  const isColorRemoved =
    previous.color &&
    !listWheelColors(updated).some(color => isSameColor(color, previous.color));
  return isColorRemoved ? recomputeDefaultStages(updated) : updated;
};

export const setSectionStage = (wheel, sectionName, stage) =>
  putSection(wheel, {
    ...(findSection(wheel, sectionName) ?? createSection(sectionName)),
    stage,
    stageChosen: true,
  });

export const removeSection = (wheel, sectionName) =>
  recomputeDefaultStages({
    ...wheel,
    sections: omitSection(wheel.sections, sectionName),
  });

/**
 * Replaces the sections with `confirmedSections`, a list of `{section, confidence}` in which a
 * manually added section has a null confidence. Sections that remain keep their color.
 */
export const applyScannedSections = (wheel, confirmedSections) =>
  recomputeDefaultStages({
    ...wheel,
    sections: confirmedSections.map(({ section, confidence }) => ({
      ...(findSection(wheel, section) ?? createSection(section)),
      detected: confidence !== null,
      confidence,
    })),
  });
