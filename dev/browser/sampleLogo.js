import { encodeCanvas } from './canvas';

const SIDE = 256;
const RIDGE_PATH = 'M36 176 98 76l34 52 24-32 64 80z';

/** Draws a logo with transparent corners into a temporary PNG and resolves its URI. */
export const writeSampleLogo = async files => {
  const canvas = new OffscreenCanvas(SIDE, SIDE);
  const context = canvas.getContext('2d');
  context.fillStyle = '#231713';
  context.roundRect(0, 0, SIDE, SIDE, 64);
  context.fill();
  context.fillStyle = '#FFFFFF';
  context.fill(new Path2D(RIDGE_PATH));
  context.fillStyle = '#E8622C';
  context.fillRect(36, 186, 184, 14);
  return files.writeTemporaryFile(
    'logo.png',
    await encodeCanvas(canvas, { format: 'png' }),
  );
};
