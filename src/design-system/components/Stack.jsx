import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/layout';

/** A column. `gap` is a spacing key; `fill` takes the remaining space of its parent. */
export function Stack({ gap = 'md', align, fill = false, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, fill && styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
