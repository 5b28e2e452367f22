import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/layout';

/** Wrapping rows of pills. Their touch targets already space the rows. */
export function PillRow({ justify, ...props }) {
  return <View style={[styles.row, { justifyContent: justify }]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
