import { toByteArray } from 'base64-js';
import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import RNFS from 'react-native-fs';

import { toFilePath } from './fileUri';

const UPRIGHT = 1;

// The EXIF segment is at the start of a JPEG and holds at most 64 KiB.
const HEADER_BYTE_COUNT = 128 * 1024;

const reader = createReader({ formats: [jpeg], tags: [Orientation] });

// The picker can write JPEG bytes under another extension.
const isJpeg = bytes => bytes[0] === 0xff && bytes[1] === 0xd8;

/**
 * Returns the EXIF orientation of a file, or 1 when it has none.
 * Android only: on iOS, RNFS.read declares its numeric arguments as pointers.
 */
export const readExifOrientation = async uri => {
  const header = toByteArray(
    await RNFS.read(toFilePath(uri), HEADER_BYTE_COUNT, 0, 'base64'),
  );
  if (!isJpeg(header)) {
    return UPRIGHT;
  }
  const tags = await reader.load(header.buffer);
  return tags.exif?.Orientation?.value ?? UPRIGHT;
};
