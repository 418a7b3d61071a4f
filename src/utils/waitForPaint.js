/** Resolves after the next frame, so that a progress indicator shows before a long computation. */
export function waitForPaint() {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
