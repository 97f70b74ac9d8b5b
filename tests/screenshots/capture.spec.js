const fs = require('node:fs');
const path = require('node:path');

const { test, expect } = require('../support/browser/previewTest');
const { listAccessibilityViolations } = require('./accessibility');

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const LARGE_FONT_SCALE = 1.3;
const LAYOUT_WAIT = { idleMs: 250, timeoutMs: 1500 };

// scripts/screenshots.js sets this from its arguments.
const {
  outputDirectory,
  nameFilter,
  widths,
  hasLargeText,
  checksAccessibility,
} = JSON.parse(process.env.SCREENSHOT_OPTIONS);

const scenes = fs
  .readdirSync(SCENE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.js'))
  .flatMap(fileName => require(path.join(SCENE_DIRECTORY, fileName)))
  .filter(({ name }) => new RegExp(nameFilter).test(name));

/** Waits until the DOM stops changing, or until the timeout if an animation loops. */
const waitForStableLayout = page =>
  page.evaluate(
    ({ idleMs, timeoutMs }) =>
      new Promise(resolve => {
        let idleTimer = setTimeout(resolve, idleMs);
        setTimeout(resolve, timeoutMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        }).observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
      }),
    LAYOUT_WAIT,
  );

const captureScene = async ({ page, phone }, scene, width) => {
  await phone.setWidth(width);
  await waitForStableLayout(page);
  if (scene.scrollTo) {
    await scene
      .scrollTo(page)
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
    await waitForStableLayout(page);
  }
  const fileName = `${scene.name}-${width}${
    hasLargeText ? '-large-text' : ''
  }.png`;
  await page.screenshot({ path: path.join(outputDirectory, fileName) });
};

test.use({
  credentials: { email: 'owner@example.com', password: 'powder-coat-123' },
  baseSettings: {
    server: 'memory',
    detector: 'fixed',
    cameraPermission: 'granted',
    now: '2027-01-21T14:30:00-08:00',
    fontScale: hasLargeText ? LARGE_FONT_SCALE : 1,
  },
});

scenes.forEach(scene => {
  test(scene.name, async ({ page, phone }) => {
    const { credentials, seeded } = await phone.open(scene);
    await scene.run?.({ page, phone, credentials, seeded });
    for (const width of widths) {
      await captureScene({ page, phone }, scene, width);
    }
    if (checksAccessibility) {
      expect(await listAccessibilityViolations(page)).toEqual([]);
    }
  });
});
