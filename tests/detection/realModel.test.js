// These run under node:test because LiteRT.js loads as a native ES module.
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { polygonContains } from 'd3-polygon';
import sharp from 'sharp';

import { readDataset } from '../../scripts/scan/dataset';
import {
  createNodeSegmentationModel,
  nodeImages,
} from '../../scripts/scan/nodeAdapters';
import { computeLipIou } from '../../scripts/scan/scoring';
import { createSectionDetector } from '../../src/detection/sectionDetector';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const MIN_LIP_IOU = 0.9;
const MIN_SPOKE_IOU = 0.7;

const fixtures = readDataset(FIXTURE_DIRECTORY);
const detector = createSectionDetector({
  images: nodeImages,
  segmentationModel: createNodeSegmentationModel(),
});

/** Compares the even-odd fill of `outline` with the mask image at `maskPath`. */
const computeMaskIou = async (outline, maskPath) => {
  const { data, info } = await sharp(maskPath)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const rings = outline.map(polygon =>
    polygon.map(({ x, y }) => [x * info.width - 0.5, y * info.height - 0.5]),
  );
  let intersection = 0;
  let union = 0;
  data.forEach((value, index) => {
    const pixel = [index % info.width, Math.floor(index / info.width)];
    const isOutlined =
      rings.filter(ring => polygonContains(ring, pixel)).length % 2 === 1;
    intersection += Number(isOutlined && value > 0);
    union += Number(isOutlined || value > 0);
  });
  return intersection / union;
};

for (const fixture of fixtures.filter(label => label.has_wheel)) {
  describe(`the shipped model on ${fixture.file}`, () => {
    it('finds the spokes, lip and face', async () => {
      const sections = await detector.detect(fixture.imagePath);

      const names = sections.map(({ section }) => section);
      assert.deepEqual(names.slice(0, 3), ['spokes', 'lip', 'face']);
    });

    it('outlines the rendered lip', async () => {
      const sections = await detector.detect(fixture.imagePath);

      const iou = computeLipIou(sections, fixture.lip_bounding_box);
      assert.ok(iou >= MIN_LIP_IOU, `Lip IoU ${iou} < ${MIN_LIP_IOU}`);
    });

    it('outlines the rendered spokes', async () => {
      const [spokes] = await detector.detect(fixture.imagePath);

      const maskPath = path.join(FIXTURE_DIRECTORY, fixture.spoke_mask);
      const iou = await computeMaskIou(spokes.outline, maskPath);
      assert.ok(iou >= MIN_SPOKE_IOU, `Spoke IoU ${iou} < ${MIN_SPOKE_IOU}`);
    });
  });
}

for (const fixture of fixtures.filter(label => !label.has_wheel)) {
  describe(`the shipped model on ${fixture.file}`, () => {
    it('finds no sections', async () => {
      assert.deepEqual(await detector.detect(fixture.imagePath), []);
    });
  });
}
