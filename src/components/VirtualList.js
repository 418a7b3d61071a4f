import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { DeferredContent } from './DeferredContent';

const OVERSCAN_DISTANCE = 250;
// FlashList would otherwise scroll to follow a visible row when the list is filtered or reordered.
const SCROLL_ANCHORING = { disabled: true };

/** A FlashList that scrolls to its top whenever `scrollResetKey` changes. */
export function VirtualList({ scrollResetKey, ...listProps }) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <DeferredContent>
      <FlashList
        ref={listRef}
        drawDistance={OVERSCAN_DISTANCE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </DeferredContent>
  );
}
