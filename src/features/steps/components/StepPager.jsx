import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNativeViews } from '../../../hooks/useServices';
import { StepPage } from './StepPage';

/** Renders the current page at once, and its neighbours, which a swipe reveals, after the paint. */
export function StepPager({ cards, pageIndex, onPageChange }) {
  const { Pager } = useNativeViews();
  const paintedIndex = useDeferredValue(pageIndex, null);
  const isRendered = index =>
    index === pageIndex || (paintedIndex !== null && Math.abs(index - paintedIndex) <= 1);
  return (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange} style={styles.fill}>
      {cards.map((card, index) => (
        <View
          key={card.id}
          testID="step-card"
          aria-hidden={index !== pageIndex}
          style={styles.fill}
        >
          {isRendered(index) && <StepPage card={card} />}
        </View>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
