import fs from 'node:fs';
import path from 'node:path';

import { fonts } from '.';

// Manrope's `liga` feature draws "(c)" as ©, and React Native has no style that turns it off.
it.each(Object.values(fonts))('bundles %s without ligatures', fontName => {
  const fontPath = path.join(__dirname, '../assets/fonts', `${fontName}.ttf`);

  expect(fs.readFileSync(fontPath).includes('liga')).toBe(false);
});
