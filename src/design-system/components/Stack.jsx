import { StyleSheet, View } from 'react-native';
import { alignStyles, gapStyles } from '../propStyles';

/** A column. `gap` is a spacing key; `fill` takes the remaining space of its parent. */
export function Stack({ gap = 'md', align, fill = false, style, ...props }) {
  return (
    <View style={[gapStyles[gap], alignStyles[align], fill && styles.fill, style]} {...props} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
