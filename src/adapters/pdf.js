import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { files } from './files';
import { toFileUri } from './fileUri';

// iOS never settles after a failed page load. Android rejects by itself at 30 s.
const RENDER_TIMEOUT_MS = 35000;

// Unlike the library's shouldPrintBackgrounds option, this works before iOS 16.4.
const BACKGROUND_CSS =
  '* { -webkit-print-color-adjust: exact; print-color-adjust: exact; }';

// A second call rejects on Android and drops the first call's promise on iOS.
const mutex = new Mutex();

// Android takes its margin from @page, and iOS from the padding option.
const buildOptions = (html, { pageWidth, pageHeight, margin }) => {
  const marginCss =
    Platform.OS === 'android' ? `@page { margin: ${margin}pt; }` : '';
  return {
    html: `${html}<style>${BACKGROUND_CSS}${marginCss}</style>`,
    width: Math.round(pageWidth),
    height: Math.round(pageHeight),
    padding: margin,
    // The default page color on iOS is cream.
    bgColor: '#FFFFFF',
  };
};

const generateWithTimeout = options =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`generatePDF timed out after ${RENDER_TIMEOUT_MS} ms`));
    }, RENDER_TIMEOUT_MS);
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const pdf = {
  async renderToFile(html, targetUri, page) {
    const { filePath } = await mutex.runExclusive(() =>
      generateWithTimeout(buildOptions(html, page)),
    );
    // iOS resolves even when its write failed; move then rejects.
    await files.move(toFileUri(filePath), targetUri);
  },
};
