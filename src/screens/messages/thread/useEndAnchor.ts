import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

const END_THRESHOLD_PT = 40;

type EndAnchor<Item> = {
  listProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
    ref: RefObject<FlashListRef<Item> | null>;
  };
  /** Scrolls to the end and stays there. */
  restoreAnchor: () => void;
};

/**
 * Keeps a list at its end until the user scrolls up. FlashList's autoscrollToBottomThreshold loses
 * the end when a new row or the keyboard is taller than the threshold.
 */
export function useEndAnchor<Item>(): EndAnchor<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isAnchoredRef = useRef(true);
  const offsetRef = useRef(0);

  function applyAnchor(): void {
    if (isAnchoredRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  return {
    listProps: {
      ref: listRef,
      onLayout: applyAnchor,
      onContentSizeChange: applyAnchor,
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const distancePt = contentSize.height - layoutMeasurement.height - contentOffset.y;
        if (distancePt <= END_THRESHOLD_PT) isAnchoredRef.current = true;
        else if (contentOffset.y < offsetRef.current) isAnchoredRef.current = false;
        offsetRef.current = contentOffset.y;
      },
    },
    restoreAnchor: () => {
      isAnchoredRef.current = true;
      applyAnchor();
    },
  };
}
