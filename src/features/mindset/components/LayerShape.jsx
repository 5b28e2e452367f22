import { StyleSheet, View } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';
import { spacing, useTheme } from '../../../design-system';

const WIDTH = 104;
const HEIGHT = 80;
const SCALE_STEP = 0.13;
const TINT_STEP = 0.12;

// The faces of an isometric block centred on the origin. `tint` is the opacity of white over each.
const FACES = [
  { points: '0,-40 52,-16 0,8 -52,-16', tint: 0.36 },
  { points: '-52,-16 0,8 0,40 -52,16', tint: 0.16 },
  { points: '52,-16 0,8 0,40 52,16', tint: 0 },
];
const OUTLINE = '0,-40 52,-16 52,16 0,40 -52,16 -52,-16';

/** One block of the diagram. A higher `index` is smaller and lighter. */
export function LayerShape({ index }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.shape}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G transform={`translate(${WIDTH / 2} ${HEIGHT / 2}) scale(${1 - index * SCALE_STEP})`}>
          <Polygon points={OUTLINE} fill={colors.accentFill} />
          {FACES.map(({ points, tint }) => (
            <Polygon
              key={points}
              points={points}
              fill={colors.onFill}
              fillOpacity={tint + index * TINT_STEP}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

// The block overflows its row, so that it rests on the one below.
const styles = StyleSheet.create({ shape: { marginVertical: -spacing.lg } });
