import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Scrolls one part of a page to `clearance` below the top. It is measured only when asked for. */
export function useScrollTarget(clearance: number) {
  const scrollRef = useRef<ScrollView>(null);
  // ScrollView's `innerViewRef` is typed as never empty.
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollToTarget = (target: View | null) =>
    target?.measureLayout(contentRef.current, (_, top) =>
      scrollRef.current?.scrollTo({ y: top - clearance }),
    );
  return { scrollRef, contentRef, scrollToTarget };
}
