// Playwright's touchscreen only taps, so drags and multi-touch go through the DevTools protocol.

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_DURATION_MS = 30;
const DOUBLE_TAP_INTERVAL_MS = 150;
const TAP_RESPONSE_MS = 300;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on each of `points` at the same moment. Resolves `{ moveTo, release }`. */
export async function startTouch(page, points) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touchPoints.map((point, id) => ({ ...point, id })),
    });
  await dispatchTouch('touchStart', points);
  return {
    moveTo: nextPoints => dispatchTouch('touchMove', nextPoints),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Drags one finger by `distanceY` from the centre of `locator`. */
export async function dragVertically(page, locator, distanceY) {
  const { x, y } = await getCenter(locator);
  const touch = await startTouch(page, [{ x, y }]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await touch.moveTo([{ x, y: y + (distanceY * step) / DRAG_STEP_COUNT }]);
    await page.waitForTimeout(DRAG_STEP_DURATION_MS);
  }
  await touch.release();
}

/** Taps twice `offsetX` right of the centre of `locator`, whatever the first tap puts there. */
export async function doubleTap(page, locator, { offsetX = 0 } = {}) {
  await locator.tap({ trial: true });
  const { x, y } = await getCenter(locator);
  const tapPoint = () => page.touchscreen.tap(x + offsetX, y);
  // The second tap does not wait for the first, so a busy page cannot lengthen the interval.
  await Promise.all([tapPoint(), page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS).then(tapPoint)]);
  await page.waitForTimeout(TAP_RESPONSE_MS);
}

/** Taps each of `locators`, putting the next finger down before the previous one lifts. */
export async function tapWithOverlap(page, locators) {
  await locators[0].tap({ trial: true });
  const centers = await Promise.all(locators.map(getCenter));
  const points = centers.map((center, id) => ({ ...center, id }));
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const [index, point] of points.entries()) {
    await dispatchTouch('touchStart', points.slice(index, index + 2));
    await dispatchTouch('touchEnd', [point]);
  }
}
