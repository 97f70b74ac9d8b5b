import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads `directory`/labels.json and adds each photo's `imagePath`. */
export const readDataset = directory =>
  JSON.parse(readFileSync(path.join(directory, 'labels.json'), 'utf8')).map(
    label => ({
      ...label,
      imagePath: path.join(directory, 'images', label.file),
    }),
  );
