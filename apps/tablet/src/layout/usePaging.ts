import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Consecutive pages overlap, so that a line at the edge of one page is whole on the next. */
const PAGE_FRACTION = 0.7;
const ROUNDING_TOLERANCE = 1;

export interface Paging {
  canScrollUp: boolean;
  canScrollDown: boolean;
  viewportHeight: number;
  scrollPage(direction: -1 | 1): void;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>;
}

/** Tracks the scroll view that receives `scrollViewProps`, and scrolls it a page at a time. */
export function usePaging(scrollToOffset: (offset: number) => void): Paging {
  const geometryRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [canScrollUp, setCanScrollUp] = useState(false);
  const [canScrollDown, setCanScrollDown] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  function updateGeometry(changes: Partial<typeof geometryRef.current>): void {
    const geometry = Object.assign(geometryRef.current, changes);
    const maxOffset = geometry.contentHeight - geometry.viewportHeight;
    setCanScrollUp(Math.min(geometry.offset, maxOffset) > ROUNDING_TOLERANCE);
    setCanScrollDown(maxOffset - geometry.offset > ROUNDING_TOLERANCE);
    setViewportHeight(geometry.viewportHeight);
  }

  return {
    canScrollUp,
    canScrollDown,
    viewportHeight,
    scrollPage(direction) {
      const distance = direction * viewportHeight * PAGE_FRACTION;
      scrollToOffset(Math.max(0, geometryRef.current.offset + distance));
    },
    scrollViewProps: {
      onLayout: event => updateGeometry({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateGeometry({ contentHeight }),
      onScroll: event => updateGeometry({ offset: event.nativeEvent.contentOffset.y }),
    },
  };
}
