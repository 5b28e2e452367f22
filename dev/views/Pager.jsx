import { Children, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DRAG_THRESHOLD_PX = 10;
const PAGE_CHANGE_THRESHOLD_PX = 50;

/** A controlled horizontal pager that follows a touch or a mouse drag. */
export function Pager({ pageIndex, onPageChange, style, children }) {
  const pages = Children.toArray(children);
  const startPoint = useRef(null);
  const [dragOffset, setDragOffset] = useState(0);

  function recordStartPoint({ nativeEvent }) {
    startPoint.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function getOffsetX({ nativeEvent }) {
    return nativeEvent.pageX - startPoint.current.x;
  }

  function isHorizontalDrag(event) {
    if (!startPoint.current) {
      return false;
    }
    const distanceY = Math.abs(event.nativeEvent.pageY - startPoint.current.y);
    return Math.abs(getOffsetX(event)) > Math.max(DRAG_THRESHOLD_PX, distanceY);
  }

  function resetDrag() {
    startPoint.current = null;
    setDragOffset(0);
  }

  function finishDrag(event) {
    const offsetX = getOffsetX(event);
    const nextIndex = pageIndex - Math.sign(offsetX);
    resetDrag();
    window.getSelection().removeAllRanges();
    if (Math.abs(offsetX) >= PAGE_CHANGE_THRESHOLD_PX && pages[nextIndex]) {
      onPageChange(nextIndex);
    }
  }

  const transform = `translateX(calc(${pageIndex * -100}% + ${dragOffset}px))`;

  return (
    <View
      style={[style, styles.viewport]}
      onStartShouldSetResponderCapture={recordStartPoint}
      onMoveShouldSetResponderCapture={isHorizontalDrag}
      onResponderMove={event => setDragOffset(getOffsetX(event))}
      onResponderRelease={finishDrag}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={resetDrag}
    >
      <View
        style={[styles.track, dragOffset === 0 ? styles.animated : styles.dragging, { transform }]}
      >
        {pages.map((page, index) => (
          <View
            key={page.key}
            style={styles.page}
            aria-hidden={index !== pageIndex}
            inert={index !== pageIndex}
          >
            {page}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'clip', touchAction: 'pan-y' },
  track: { flex: 1, flexDirection: 'row', userSelect: 'none' },
  animated: { transitionProperty: 'transform', transitionDuration: '250ms' },
  // Keeps the mouse release from clicking the button under the pointer.
  dragging: { pointerEvents: 'none' },
  page: { width: '100%' },
});
