import clamp from 'lodash/clamp';
import { useCallback, useState } from 'react';

/**
 * Tracks which items of one scroll axis to mount: those in the viewport and `overscan` on each side.
 * The range is `firstIndex` up to, but not including, `endIndex`.
 */
export function useScrollWindow({ itemCount, itemSize, viewportSize, overscan }) {
  const [scrollIndex, setScrollIndex] = useState(0);
  const setScrollOffset = useCallback(
    offset => setScrollIndex(Math.floor(offset / itemSize)),
    [itemSize],
  );

  const visibleCount = Math.ceil(viewportSize / itemSize);
  const firstVisibleIndex = clamp(scrollIndex, 0, Math.max(itemCount - visibleCount, 0));
  return {
    firstIndex: Math.max(firstVisibleIndex - overscan, 0),
    endIndex: Math.min(firstVisibleIndex + visibleCount + overscan, itemCount),
    isInViewport: index => index >= scrollIndex && index < scrollIndex + visibleCount - 1,
    setScrollOffset,
  };
}
