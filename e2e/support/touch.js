// Playwright's touchscreen only taps, so drags and multi-touch go through the DevTools protocol.

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_DURATION_MS = 30;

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
