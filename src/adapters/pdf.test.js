import { generatePDF } from 'react-native-html-to-pdf';

import { disk } from '../../tests/support/native/reactNativeFs';
import { setPlatform } from '../../tests/support/native/setPlatform';
import { pdf } from './pdf';

jest.mock('react-native-fs', () =>
  require('../../tests/support/native/reactNativeFs'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const A4_PAGE = { pageWidth: 595.28, pageHeight: 841.89, margin: 36 };
const RESULT = {
  filePath: '/tmp/PDF_7f3a.pdf',
  numberOfPages: '1',
  base64: '',
};
const RENDER_DURATION_MS = 1000;

const generateFile = async () => {
  disk.addFile(RESULT.filePath, '%PDF');
  return RESULT;
};

const renderQuote = () =>
  pdf.renderToFile('<p>Quote</p>', 'file:///share/Q-0001.pdf', A4_PAGE);

const renderAndGetOptions = async () => {
  await renderQuote();
  return generatePDF.mock.lastCall[0];
};

beforeEach(() => {
  jest.useFakeTimers();
  disk.clear();
  generatePDF.mockReset().mockImplementation(generateFile);
});
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('pdf on %s', platform => {
  setPlatform(platform);

  it('moves the generated file to the target', async () => {
    await renderQuote();

    expect(disk.readText('/share/Q-0001.pdf')).toBe('%PDF');
  });

  it('requests the page size in whole points', async () => {
    expect(await renderAndGetOptions()).toMatchObject({
      width: 595,
      height: 842,
    });
  });

  it('prints background colors', async () => {
    const { html } = await renderAndGetOptions();

    expect(html).toContain('-webkit-print-color-adjust: exact');
  });

  it('does not start a render while another is running', async () => {
    generatePDF.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, RENDER_DURATION_MS));
      return generateFile();
    });

    const renders = Promise.all([renderQuote(), renderQuote()]);
    await jest.advanceTimersByTimeAsync(RENDER_DURATION_MS - 1);
    const startedCount = generatePDF.mock.calls.length;
    await jest.runAllTimersAsync();
    await renders;

    expect(startedCount).toBe(1);
  });
});

describe('pdf behavior specific to android', () => {
  setPlatform('android');

  it('sets the margin with @page', async () => {
    const { html } = await renderAndGetOptions();

    expect(html).toContain('@page { margin: 36pt; }');
  });

  it('passes on a rejection', async () => {
    const error = Object.assign(new Error('PDF write failed'), {
      code: 'PDF_WRITE_FAILED',
    });
    generatePDF.mockRejectedValueOnce(error);

    await expect(renderQuote()).rejects.toBe(error);
  });
});

describe('pdf behavior specific to ios', () => {
  setPlatform('ios');

  it('sets the margin with padding alone', async () => {
    expect(await renderAndGetOptions()).toMatchObject({
      padding: 36,
      html: expect.not.stringContaining('@page'),
    });
  });

  it('requests white pages', async () => {
    expect(await renderAndGetOptions()).toMatchObject({ bgColor: '#FFFFFF' });
  });

  it('rejects when the library resolves without writing the file', async () => {
    generatePDF.mockResolvedValueOnce(RESULT);

    await expect(renderQuote()).rejects.toThrow('does not exist');
  });

  it('times out when the library never settles', async () => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));

    await expect(
      Promise.all([renderQuote(), jest.runAllTimersAsync()]),
    ).rejects.toThrow('timed out');
  });

  it('renders again after a timeout', async () => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    await Promise.allSettled([renderQuote(), jest.runAllTimersAsync()]);

    await renderQuote();

    expect(disk.readText('/share/Q-0001.pdf')).toBe('%PDF');
  });
});
