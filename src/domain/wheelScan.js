import { MAX_PHOTO_COUNT } from './limits';
import { upsertLineItem } from './lineItemEdits';
import { calculateWheelUnitPriceCents } from './pricing';
import { addPhoto } from './quoteEdits';
import {
  applyScannedSections,
  findSection,
  WHEEL_SECTIONS,
} from './wheelFinish';

// A choice is {section, confidence, outline, color, isSelected}. A section that the detector did
// not find has a null confidence and an empty outline.

/**
 * One choice for each wheel section. Detected sections start selected, and so do those that
 * `wheel` already has, so a rescan drops none. `overrides` maps a section to the user's selection.
 */
export const listScanChoices = (wheel, detections, overrides = {}) =>
  WHEEL_SECTIONS.map(section => {
    const detection = detections.find(item => item.section === section);
    const existingSection = findSection(wheel, section);
    return {
      section,
      confidence: detection?.confidence ?? null,
      outline: detection?.outline ?? [],
      color: existingSection?.color ?? null,
      isSelected: overrides[section] ?? Boolean(detection || existingSection),
    };
  });

export const listSelectedChoices = choices =>
  choices.filter(({ isSelected }) => isSelected);

/**
 * The price of one wheel with the selected `choices`, and the amount by which each section changes
 * it. That amount includes the margin, and an extra stage if the section's color needs one.
 */
export const priceScanChoices = (wheel, choices, { rateSet, currency }) => {
  const selectedChoices = listSelectedChoices(choices);

  const calculatePriceCents = sections =>
    calculateWheelUnitPriceCents(
      applyScannedSections(wheel, sections),
      rateSet,
      currency,
    );

  const calculateAddedCents = choice => {
    const otherChoices = selectedChoices.filter(other => other !== choice);
    return (
      calculatePriceCents([...otherChoices, choice]) -
      calculatePriceCents(otherChoices)
    );
  };

  return {
    unitPriceCents: calculatePriceCents(selectedChoices),
    addedCentsBySection: Object.fromEntries(
      choices.map(choice => [choice.section, calculateAddedCents(choice)]),
    ),
  };
};

export const canAddPhoto = quote => quote.photos.length < MAX_PHOTO_COUNT;

/**
 * Sets the sections of `wheel`, adding the line if `quote` lacks it, and attaches `photo` to it.
 * At the photo limit the sections are still applied. Throws a UserError at the line limit.
 */
export const applyScan = (quote, { wheel, sections, photo }) => {
  const updatedQuote = upsertLineItem(quote, wheel, current =>
    applyScannedSections(current, sections),
  );
  return canAddPhoto(quote)
    ? addPhoto(updatedQuote, photo, wheel.id)
    : updatedQuote;
};
