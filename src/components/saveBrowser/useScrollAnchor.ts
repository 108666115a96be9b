import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

/**
 * Returns an `onCommitLayoutEffect` handler that keeps the item at `anchorIndex` in place on a
 * scrolled list when the items above it change height.
 */
export function useScrollAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  anchorIndex: number
): () => void {
  const anchorTopRef = useRef<number>(undefined);

  return () => {
    const list = listRef.current;
    const previousTop = anchorTopRef.current;
    const top = list?.getLayout(anchorIndex)?.y;
    anchorTopRef.current = top;
    if (!list || top === undefined || previousTop === undefined || top === previousTop) return;

    const scrollOffset = list.getAbsoluteLastScrollOffset();
    if (scrollOffset <= 0) return;
    list.scrollToOffset({ offset: Math.max(0, scrollOffset + top - previousTop), animated: false });
  };
}
