import { StyleSheet, View } from 'react-native';
import { alignStyles, gapStyles, justifyStyles } from '../propStyles';

/** A row. `gap` is a spacing key; `align` and `justify` are flexbox values. */
export function Row({ gap = 'md', align = 'center', justify, wrap = false, style, ...props }) {
  const layout = [gapStyles[gap], alignStyles[align], justifyStyles[justify]];
  return <View style={[styles.row, wrap && styles.wrap, layout, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
