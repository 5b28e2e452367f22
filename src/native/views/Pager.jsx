import { Children, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

/** A controlled pager. `onPageChange(index)` reports only the changes that the user makes. */
export function Pager({ pageIndex, onPageChange, style, children }) {
  const pagerRef = useRef(null);
  const [initialIndex] = useState(pageIndex);
  // The page that the native view shows, or is scrolling to after setPage.
  const nativeIndex = useRef(pageIndex);
  const isSettingPage = useRef(false);

  useEffect(() => {
    if (pageIndex !== nativeIndex.current) {
      nativeIndex.current = pageIndex;
      isSettingPage.current = true;
      pagerRef.current.setPage(pageIndex);
    }
  }, [pageIndex]);

  // The native view also sends this event on mount and for each setPage call.
  function handlePageSelected({ nativeEvent: { position } }) {
    if (position === nativeIndex.current) {
      isSettingPage.current = false;
    } else if (!isSettingPage.current) {
      nativeIndex.current = position;
      onPageChange(position);
    }
  }

  function handleScrollStateChange({ nativeEvent: { pageScrollState } }) {
    if (pageScrollState === 'dragging') {
      isSettingPage.current = false;
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      onPageSelected={handlePageSelected}
      onPageScrollStateChanged={handleScrollStateChange}
      style={style}
    >
      {/* PagerView overwrites the style of its direct children. */}
      {Children.toArray(children).map(page => (
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}
