import { useEffect, useEffectEvent, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { ListProps } from '../../components/screen/ListScreen';

/** A list that is scrolled this close to its end counts as being at the end. */
const END_TOLERANCE = 40;

/**
 * Returns the props that keep a FlatList at its end while rows render and the
 * keyboard opens. Scrolling up suspends that until `itemCount` changes.
 */
export function useScrollToEnd(itemCount: number): ListProps {
  const listRef = useRef<FlatList>(null);
  const state = useRef({
    isEnabled: true,
    offset: 0,
    contentHeight: 0,
  }).current;

  function scrollToEnd(): void {
    if (state.isEnabled) {
      // FlatList's scrollToEnd omits the content's gaps and padding.
      listRef.current?.scrollToOffset({
        offset: state.contentHeight,
        animated: false,
      });
    }
  }

  const handleNewItem = useEffectEvent(() => {
    state.isEnabled = true;
    scrollToEnd();
  });
  useEffect(() => handleNewItem(), [itemCount]);

  return {
    ref: listRef,
    onLayout: scrollToEnd,
    onContentSizeChange(_width, height) {
      state.contentHeight = height;
      scrollToEnd();
    },
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const endDistance =
        contentSize.height - layoutMeasurement.height - contentOffset.y;
      state.isEnabled =
        endDistance < END_TOLERANCE ||
        (state.isEnabled && contentOffset.y >= state.offset);
      state.offset = contentOffset.y;
    },
  };
}
