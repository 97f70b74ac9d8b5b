import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createSectionDetector } from '../../src/detection/sectionDetector';
import { writeContactSheet } from './contactSheet';
import { readDataset } from './dataset';
import { createNodeSegmentationModel, nodeImages } from './nodeAdapters';
import { MIN_LIP_IOU, scoreDetection } from './scoring';

const USAGE =
  'Usage: npm run eval:scan -- DATASET_DIRECTORY OUTPUT_DIRECTORY [--model FILE]';

const formatCount = (results, predicate) =>
  `${results.filter(predicate).length} of ${results.length}`;

const printFigures = results => {
  const isCorrect = result => result.isCorrect;
  const hasBarrel = ({ sections }) =>
    sections.some(({ section }) => section === 'barrel');
  const selectByLabel = (key, value) =>
    results.filter(({ label }) => label[key] === value);
  const wheels = selectByLabel('has_wheel', true);
  const iouSum = wheels.reduce((sum, { lipIou }) => sum + lipIou, 0);
  const errors = results.filter(result => !result.isCorrect);

  const figures = {
    [`Wheels found (lip IoU >= ${MIN_LIP_IOU})`]: formatCount(
      wheels,
      isCorrect,
    ),
    'Mean lip IoU': (iouSum / Math.max(wheels.length, 1)).toFixed(3),
    'Non-wheels rejected': formatCount(
      selectByLabel('has_wheel', false),
      isCorrect,
    ),
    'Barrel reported where labelled visible': formatCount(
      selectByLabel('barrel_visible', true),
      hasBarrel,
    ),
    'Barrel reported where labelled hidden': formatCount(
      selectByLabel('barrel_visible', false),
      hasBarrel,
    ),
    Errors: errors.map(({ label }) => label.file).join(', ') || 'none',
  };
  for (const [name, value] of Object.entries(figures)) {
    console.log(`${name}: ${value}`);
  }
};

const runEvaluation = async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { model: { type: 'string' } },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const [datasetDirectory, outputDirectory] = positionals;
  const detector = createSectionDetector({
    images: nodeImages,
    segmentationModel: createNodeSegmentationModel(values.model),
  });

  const results = [];
  for (const label of readDataset(datasetDirectory)) {
    const sections = await detector.detect(label.imagePath);
    results.push({ label, sections, ...scoreDetection(label, sections) });
  }

  printFigures(results);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'detections.json'),
    JSON.stringify(
      results.map(({ label, sections }) => ({ file: label.file, sections })),
    ),
  );
  await writeContactSheet(
    results,
    path.join(outputDirectory, 'contact-sheet.jpg'),
  );
  console.log(
    `Wrote detections.json and contact-sheet.jpg to ${outputDirectory}`,
  );
};

runEvaluation().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
