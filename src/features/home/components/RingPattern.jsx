import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../design-system';

const SIZE = 220;
const CENTER = { cx: 190, cy: 24 };
const RADII = [64, 116, 168];

/** Concentric circles in the top right corner of an accent-filled card. */
export function RingPattern() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE}>
        {RADII.map(ringRadius => (
          <Circle
            key={ringRadius}
            {...CENTER}
            r={ringRadius}
            fill={colors.accentFillDeep}
            opacity={0.26}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
