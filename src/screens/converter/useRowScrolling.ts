import { type ComponentPropsWithRef, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface RowScrolling {
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>;
  revealRow(event: LayoutChangeEvent): void;
}

/** Scrolls the list to a row that was just added, or to the row passed to `revealRow`. */
export function useRowScrolling(rowCount: number): RowScrolling {
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({ rowCount, offset: 0, viewportHeight: Infinity });

  return {
    scrollViewProps: {
      ref: scrollView,
      scrollEventThrottle: 100,
      persistentScrollbar: true,
      onScroll({ nativeEvent }) {
        metrics.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        metrics.current.viewportHeight = nativeEvent.layout.height;
        // When the viewport ends between two rows, nothing else shows that more follow.
        scrollView.current?.flashScrollIndicators();
      },
      onContentSizeChange() {
        if (rowCount > metrics.current.rowCount) scrollView.current?.scrollToEnd();
        metrics.current.rowCount = rowCount;
        scrollView.current?.flashScrollIndicators();
      },
    },

    revealRow({ nativeEvent: { layout } }) {
      const { offset, viewportHeight } = metrics.current;
      const minOffset = layout.y + layout.height - viewportHeight;
      const targetOffset = Math.min(Math.max(offset, minOffset), layout.y);
      if (targetOffset !== offset) scrollView.current?.scrollTo({ y: targetOffset });
    },
  };
}
