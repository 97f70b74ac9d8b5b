import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createSectionDetector } from '../../src/detection/sectionDetector';
import { measureCpuTime } from './cpuTime';
import { readDataset } from './dataset';
import { createNodeSegmentationModel, nodeImages } from './nodeAdapters';

const USAGE = 'Usage: npm run time:scan -- DATASET_DIRECTORY';

const recordDetection = async (model, imagePath) => {
  const recording = { photo: null, outputs: [], inferenceMs: 0 };
  const readPixels = async (uri, options) => {
    recording.photo = await nodeImages.readPixels(uri, options);
    return recording.photo;
  };
  const run = async input => {
    const { result, durationMs } = await measureCpuTime(() => model.run(input));
    recording.outputs.push(result);
    recording.inferenceMs += durationMs;
    return result;
  };
  await createSectionDetector({
    images: { readPixels },
    segmentationModel: { run },
  }).detect(imagePath);
  return recording;
};

const printSummary = measurements => {
  const rows = Object.keys(measurements[0]).map(name => {
    const values = measurements
      .map(measurement => Math.round(measurement[name]))
      .sort((first, second) => first - second);
    const median = values[Math.floor(values.length / 2)];
    return [name, { median, maximum: values.at(-1) }];
  });
  console.log(`CPU time of each of ${measurements.length} wheel photos:`);
  console.table(Object.fromEntries(rows));
};

const measureDataset = async (labels, jitlessProcess) => {
  const model = createNodeSegmentationModel();
  // The first detection also loads and compiles the model.
  await recordDetection(model, labels[0].imagePath);

  const measurements = [];
  for (const { imagePath } of labels) {
    const recording = await recordDetection(model, imagePath);
    jitlessProcess.send(recording);
    const [javaScriptMs] = await once(jitlessProcess, 'message');
    measurements.push({
      'Model passes': recording.outputs.length,
      'Inference (ms)': recording.inferenceMs,
      'JavaScript without JIT (ms)': javaScriptMs,
      'Total (ms)': recording.inferenceMs + javaScriptMs,
    });
  }
  return measurements;
};

const runMeasurement = async ([datasetDirectory]) => {
  if (!datasetDirectory) {
    throw new Error(USAGE);
  }
  const labels = readDataset(datasetDirectory).filter(label => label.has_wheel);
  const jitlessProcess = fork(path.join(__dirname, 'replayDetection.js'), {
    execArgv: ['--jitless', '--require', 'tsx/cjs'],
    serialization: 'advanced',
  });
  try {
    printSummary(await measureDataset(labels, jitlessProcess));
  } finally {
    jitlessProcess.disconnect();
  }
};

runMeasurement(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
