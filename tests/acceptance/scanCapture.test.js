import { act, screen } from '@testing-library/react-native';

import { FIXED_SECTIONS } from '../../dev/fakes/fixedSectionDetector';
import { closeSheetWith, press } from '../support/editorDriver';
import {
  findButton,
  readQuotes,
  renderNewQuote,
} from '../support/renderEditor';
import {
  deferNextDetection,
  findHeading,
  getSection,
  scanGalleryPhoto,
} from '../support/scanDriver';

const SCANNING_HEADING = 'Looking for sections…';
const EMPTY_HEADING = 'No sections found — add them manually';
const FAILED_HEADING = 'The scan didn’t finish';

let app;

beforeEach(async () => {
  app = await renderNewQuote();
});

describe('the camera', () => {
  it('asks for permission at the first scan and then shows the guide', async () => {
    const request = jest.spyOn(app.adapters.camera, 'requestPermission');

    await press(app.user, 'Scan wheel');

    expect(
      await screen.findByText(/Fit the wheel in the circle/),
    ).toBeOnTheScreen();
    expect(request).toHaveBeenCalledTimes(1);
  });

  it('scans the photo that it takes', async () => {
    await press(app.user, 'Scan wheel');
    await press(app.user, 'Turn light on');

    await press(app.user, 'Take photo');

    expect(await findHeading('2 sections found')).toBeOnTheScreen();
  });

  it('check 6: offers the gallery and Settings when permission is denied', async () => {
    app.adapters.camera.setPermission('denied');
    await press(app.user, 'Scan wheel');

    await press(app.user, 'Open Settings');
    await press(app.user, 'Choose from gallery');

    expect(app.adapters.linking.settingsOpenCount).toBe(1);
    expect(await findHeading('2 sections found')).toBeOnTheScreen();
  });

  it('offers the gallery on a phone without a camera', async () => {
    app.adapters.camera.setCondition('unavailable');
    await press(app.user, 'Scan wheel');
    await findHeading('No camera found');

    await press(app.user, 'Choose from gallery');

    expect(await findHeading('2 sections found')).toBeOnTheScreen();
  });

  it('accepts another photo after an unreadable one', async () => {
    app.adapters.imagePicker.setOutcome('unreadable');
    await press(app.user, 'Scan wheel');
    await press(app.user, 'Choose from gallery');
    await screen.findByText(/That picture couldn’t be/);
    app.adapters.imagePicker.setOutcome('picked');

    await press(app.user, 'Choose from gallery');

    expect(await findHeading('2 sections found')).toBeOnTheScreen();
  });
});

describe('the detector', () => {
  it('reads the stored photo, offline', async () => {
    await act(async () => app.adapters.network.setOnline(false));
    const detect = jest.spyOn(app.adapters.sectionDetector, 'detect');

    await scanGalleryPhoto(app.user);
    await press(app.user, 'Use 2 sections');

    const [{ photos }] = await readQuotes(app);
    const storedUri = await app.services.photoService.getFileUri(photos[0]);
    expect(detect.mock.calls).toEqual([[storedUri]]);
  });

  it('runs again on Try again after an error', async () => {
    app.adapters.sectionDetector.setMode('error');
    await scanGalleryPhoto(app.user, FAILED_HEADING);
    app.adapters.sectionDetector.setMode('fixed');

    await press(app.user, 'Try again');

    expect(await findHeading('2 sections found')).toBeOnTheScreen();
  });

  it.each([
    ['empty', EMPTY_HEADING],
    ['error', FAILED_HEADING],
  ])(
    'in mode "%s" leaves the photo, for sections added manually',
    async (mode, expectedHeading) => {
      app.adapters.sectionDetector.setMode(mode);
      await scanGalleryPhoto(app.user, expectedHeading);

      await app.user.press(getSection('Lip'));
      await press(app.user, 'Use 1 section');

      const [{ lineItems, photos }] = await readQuotes(app);
      expect(lineItems).toMatchObject([{ sections: [{ section: 'lip' }] }]);
      expect(photos).toHaveLength(1);
    },
  );
});

describe('a scan in progress', () => {
  let resolveDetection;

  const finishDetection = async () => {
    await act(async () => resolveDetection(FIXED_SECTIONS));
    await app.advanceTime(0);
  };

  beforeEach(async () => {
    resolveDetection = deferNextDetection(app.adapters);
    await scanGalleryPhoto(app.user, SCANNING_HEADING);
  });

  it('disables the sections until its result arrives', async () => {
    expect(getSection('Lip')).toBeDisabled();

    await finishDetection();

    expect(getSection('Lip')).toBeEnabled();
  });

  it('leaves the camera open when it finishes after Retake', async () => {
    await press(app.user, 'Retake');

    await finishDetection();

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  it('does not replace the result of a later photo', async () => {
    app.adapters.sectionDetector.setMode('empty');
    await press(app.user, 'Retake');
    await press(app.user, 'Choose from gallery');
    await findHeading(EMPTY_HEADING);

    await finishDetection();

    expect(await findHeading(EMPTY_HEADING)).toBeOnTheScreen();
  });

  it('changes nothing when it finishes after Close', async () => {
    await press(app.user, 'Close');

    await finishDetection();

    expect(await findHeading('New quote')).toBeOnTheScreen();
    expect(await readQuotes(app)).toEqual([]);
  });
});

describe('closing a finished scan', () => {
  beforeEach(async () => {
    await scanGalleryPhoto(app.user);
    await press(app.user, 'Close');
  });

  it('stores nothing after Discard', async () => {
    await press(app.user, 'Discard');

    expect(await findHeading('New quote')).toBeOnTheScreen();
    expect(await readQuotes(app)).toEqual([]);
  });

  it('stays on the result after Keep scan', async () => {
    await closeSheetWith(app.user, 'Keep scan');

    expect(await findHeading('2 sections found')).toBeOnTheScreen();
  });
});
