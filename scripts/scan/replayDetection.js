// The child process of measureTime.js. `node --jitless` has no WebAssembly, so
// it runs the detector on a recorded photo and recorded model outputs.
import { createSectionDetector } from '../../src/detection/sectionDetector';
import { measureCpuTime } from './cpuTime';

process.on('message', async ({ photo, outputs }) => {
  const detector = createSectionDetector({
    images: { readPixels: async () => photo },
    segmentationModel: { run: async () => outputs.shift() },
  });
  const { durationMs } = await measureCpuTime(() => detector.detect(''));
  process.send(durationMs);
});
