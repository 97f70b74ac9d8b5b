const SWIPE_DISTANCE = 200;
const STEP_COUNT = 10;

/** Drags one finger leftward across `locator`, with real touch events. */
const swipeLeft = async (page, locator) => {
  const box = await locator.boundingBox();
  const startX = box.x + box.width - 20;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: startX, y }]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await dispatchTouch('touchMove', [
      { x: startX - (SWIPE_DISTANCE * step) / STEP_COUNT, y },
    ]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
};

module.exports = { swipeLeft };
