import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildFixedLine,
  buildWheelLine,
} from '../../dev/seed/lineItemBuilders';
import { MAX_LINE_COUNT, MAX_PHOTO_COUNT } from '../../src/domain/limits';
import { closeSheetWith, press } from '../support/editorDriver';
import { renderApp } from '../support/renderApp';
import {
  findButton,
  findLineTotal,
  openDraft,
  readLineItems,
  readQuotes,
  renderDraft,
  renderNewQuote,
} from '../support/renderEditor';
import { getSection, scanGalleryPhoto } from '../support/scanDriver';
import { seedPhotoQuote } from '../support/seedPhotoQuote';
import { openSecondDevice, syncDevices } from '../support/syncDevices';

const PHOTO_VIEWPORT = { width: 400, height: 400 };
// In that viewport, the left side of the fixed detector's lip spans x = 36 to 59.
const LIP_LOCATION = { locationX: 45, locationY: 200 };
const CORNER_LOCATION = { locationX: 10, locationY: 10 };

let app;

const readSections = async () => (await readLineItems(app))[0].sections;

const buildFixedLines = length =>
  Array.from({ length }, () => buildFixedLine());

const setLinesOnSecondPhone = lineItems =>
  act(async () => {
    const secondPhone = await openSecondDevice(app);
    await secondPhone.services.quoteService.updateDraft(
      app.seeded.id,
      quote => ({ ...quote, lineItems }),
    );
    await syncDevices(secondPhone);
  });

it('check 5: marks the confirmed sections of a new wheel line as detected', async () => {
  app = await renderNewQuote();
  await press(app.user, 'Add wheels');
  await scanGalleryPhoto(app.user);

  await press(app.user, 'Use 2 sections');

  expect(await findButton(/^Spokes color: .* Detected/)).toBeOnTheScreen();
  expect(await findButton(/^Lip color: .* Detected/)).toBeOnTheScreen();
  expect(await readSections()).toMatchObject([
    { section: 'spokes', detected: true, confidence: 0.94 },
    { section: 'lip', detected: true, confidence: 0.91 },
  ]);
});

describe('a scan from the quote editor', () => {
  const layOutPhoto = () =>
    fireEvent(screen.getByLabelText('Your photo of the wheel'), 'layout', {
      nativeEvent: { layout: PHOTO_VIEWPORT },
    });

  const tapPhoto = async location => {
    layOutPhoto();
    const photo = await screen.findByTestId('scan-photo');
    fireEvent(photo, 'pressIn', { nativeEvent: location });
    fireEvent.press(photo);
  };

  beforeEach(async () => {
    app = await renderNewQuote({ rates: { marginPct: 20 } });
    app.adapters.imagePicker.setImage({ width: 64, height: 64 });
    await scanGalleryPhoto(app.user);
  });

  it('shows the confidence and the added price of each section', () => {
    expect(getSection('Spokes')).toHaveTextContent(/94% sure.*\+\$24\.00/);
    expect(getSection('Barrel')).toHaveTextContent(/Not found.*\+\$18\.00/);
  });

  it('updates the price per wheel when a section is toggled', async () => {
    await app.user.press(getSection('Spokes'));

    expect(screen.getByLabelText('Price per wheel: $162.00')).toBeOnTheScreen();
  });

  it('adds one wheel line with the photo', async () => {
    await press(app.user, 'Use 2 sections');

    const [{ lineItems, photos }] = await readQuotes(app);
    expect(lineItems).toMatchObject([{ kind: 'wheel' }]);
    expect(photos).toMatchObject([{ lineItemId: lineItems[0].id }]);
  });

  it('is replaced by the wheel editor, whose Done returns to the quote', async () => {
    await press(app.user, 'Use 2 sections');
    await findLineTotal('$744.00');

    await press(app.user, 'Done');

    expect(await findButton(/^4 × 18" wheels/)).toBeOnTheScreen();
  });

  it('omits a section that is unchecked in the list', async () => {
    await app.user.press(getSection('Spokes'));
    await press(app.user, 'Use 1 section');

    expect(await readSections()).toMatchObject([{ section: 'lip' }]);
  });

  it('toggles a section that is tapped on the photo', async () => {
    await tapPhoto(LIP_LOCATION);
    expect(getSection('Lip')).not.toBeChecked();

    await tapPhoto(LIP_LOCATION);
    expect(getSection('Lip')).toBeChecked();
  });

  it('requests the full resolution of the photo, for the zoom', async () => {
    layOutPhoto();

    const image = await screen.findByTestId('scan-image');
    expect(image).toHaveProp('resizeMethod', 'scale');
  });

  it('ignores a tap outside the outlines', async () => {
    await tapPhoto(CORNER_LOCATION);

    expect(await findButton('Use 2 sections')).toBeOnTheScreen();
  });

  it('adds a missed section as not detected', async () => {
    await app.user.press(getSection('Barrel'));
    await press(app.user, 'Use 3 sections');

    expect((await readSections()).at(-1)).toMatchObject({
      section: 'barrel',
      detected: false,
      confidence: null,
    });
  });

  it('asks for a section when none is checked', async () => {
    await app.user.press(getSection('Spokes'));
    await app.user.press(getSection('Lip'));

    expect(await findButton('Pick a section')).toBeDisabled();
  });

  it('keeps the photo and adds no section for One color all over', async () => {
    await press(app.user, 'One color all over');

    const [{ lineItems, photos }] = await readQuotes(app);
    expect(lineItems).toMatchObject([{ sections: [] }]);
    expect(photos).toHaveLength(1);
  });

  it('starts from the new photo and its sections after Retake', async () => {
    await app.user.press(getSection('Spokes'));
    await press(app.user, 'Retake');
    app.adapters.imagePicker.setImage({ width: 32, height: 48 });

    await press(app.user, 'Choose from gallery');
    await press(app.user, 'Use 2 sections');

    const [{ photos }] = await readQuotes(app);
    expect(photos).toMatchObject([{ width: 32, height: 48 }]);
  });
});

describe('a rescan of a wheel with colors', () => {
  beforeEach(async () => {
    const sectionColors = { lip: 'Candy Red', barrel: 'Gold' };
    app = await renderDraft({
      lineItems: [buildWheelLine({ color: 'Gloss Black', sectionColors })],
    });
    await press(app.user, /^4 × 18" wheels/);
    await scanGalleryPhoto(app.user);
  });

  it('keeps the colors of found and missed sections', async () => {
    await press(app.user, 'Use 3 sections');

    expect(await readSections()).toMatchObject([
      { section: 'spokes', color: null, detected: true },
      { section: 'lip', color: 'Candy Red', stage: 2, detected: true },
      { section: 'barrel', color: 'Gold', stage: 3, detected: false },
    ]);
  });

  it('names the color of a missed section', () => {
    expect(getSection('Barrel')).toHaveAccessibleName(/Gold · Not found/);
  });

  it('removes the section colors once One color all over is confirmed', async () => {
    await press(app.user, 'One color all over');
    await screen.findByText(/Candy Red on the lip, Gold on the barrel/);

    await closeSheetWith(app.user, 'Remove colors');

    expect(await readLineItems(app)).toMatchObject([
      { color: 'Gloss Black', sections: [] },
    ]);
  });

  it('does not restore a line that another phone removes during the confirmation', async () => {
    const lineItems = buildFixedLines(1);
    await press(app.user, 'One color all over');
    await setLinesOnSecondPhone(lineItems);
    await screen.findAllByText('Back to the quote', {
      includeHiddenElements: true,
    });

    await closeSheetWith(app.user, 'Remove colors');

    expect(await readLineItems(app)).toMatchObject(lineItems);
  });

  it('changes nothing when One color all over is canceled', async () => {
    await press(app.user, 'One color all over');

    await closeSheetWith(app.user, 'Cancel');

    expect(await readLineItems(app)).toEqual(app.seeded.lineItems);
  });
});

describe('the limits of a quote', () => {
  it('applies the sections without a 21st photo, and says so', async () => {
    app = await renderApp({
      seed: (services, adapters) =>
        seedPhotoQuote(services, adapters, { photoCount: MAX_PHOTO_COUNT }),
    });
    await openDraft(app.user);
    await press(app.user, /^4 × 18" wheels/);
    await scanGalleryPhoto(app.user);
    expect(screen.getByText(/already has 20 photos/)).toBeOnTheScreen();

    await press(app.user, 'Use 2 sections');

    const [{ lineItems, photos }] = await readQuotes(app);
    expect(lineItems[0].sections).toHaveLength(2);
    expect(photos).toEqual(app.seeded.photos);
  });

  it('refuses a 101st line after another phone fills the quote', async () => {
    app = await renderDraft();
    await scanGalleryPhoto(app.user);
    const lineItems = buildFixedLines(MAX_LINE_COUNT);
    await setLinesOnSecondPhone(lineItems);
    await screen.findByLabelText('Total: $4,500.00', {
      includeHiddenElements: true,
    });

    await press(app.user, 'Use 2 sections');

    expect(await screen.findByText(/holds up to 100 items/)).toBeOnTheScreen();
    expect(await readQuotes(app)).toMatchObject([{ lineItems, photos: [] }]);
  });
});
