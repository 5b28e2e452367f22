import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { THEMES, useTheme } from '../../../design-system';

const SIZE = 96;
// Gold is the same in both themes.
const GOLD = THEMES.dark.colors.warning;
const SHADED_GOLD = THEMES.dark.colors.series[1];

const HANDLES = 'M33 28h-7a3 3 0 0 0-3 3c0 9 5 14 14 15M63 28h7a3 3 0 0 1 3 3c0 9-5 14-14 15';
const STEM = 'M44.5 54h7c0 6 1.5 9 5.5 12H39c4-3 5.5-6 5.5-12Z';
const BOWL = 'M32 22h32v16c0 11-7 19-16 19s-16-8-16-19Z';
const BOWL_SHADOW = 'M58 22h6v16c0 11-7 19-16 19 6-3 10-10 10-19Z';
const BOWL_HIGHLIGHT = 'M36.5 30v8c0 3 .5 5.5 1.7 8';
const STAR = 'M48 31l2.3 4.9 5.3.7-3.9 3.7 1 5.3L48 43l-4.7 2.6 1-5.3-3.9-3.7 5.3-.7Z';

/** Returns the path of a four-pointed sparkle centred on (x, y). */
function createSparklePath(x, y, radius) {
  const curveTo = (endX, endY) => `Q${x} ${y} ${endX} ${endY}`;
  return [
    `M${x} ${y - radius}`,
    curveTo(x + radius, y),
    curveTo(x, y + radius),
    curveTo(x - radius, y),
    curveTo(x, y - radius),
  ].join('');
}

export function TrophyDrawing() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={46} fill={colors.accentSoft} />
      <Path d={HANDLES} fill="none" stroke={SHADED_GOLD} strokeWidth={4} strokeLinecap="round" />
      <Path d={STEM} fill={SHADED_GOLD} />
      <Path d={BOWL} fill={GOLD} />
      <Path d={BOWL_SHADOW} fill={SHADED_GOLD} opacity={0.35} />
      <Rect x={32} y={24} width={32} height={2.5} fill={SHADED_GOLD} opacity={0.45} />
      <Rect x={29} y={19} width={38} height={5.5} rx={2.75} fill={GOLD} />
      <Path
        d={BOWL_HIGHLIGHT}
        fill="none"
        stroke={colors.onFill}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.6}
      />
      <Path d={STAR} fill={colors.onFill} stroke={colors.onFill} strokeLinejoin="round" />
      <Rect x={37} y={64} width={22} height={5} rx={2} fill={GOLD} />
      <Rect x={32} y={68} width={32} height={11} rx={3} fill={colors.series[0]} />
      <Rect x={41} y={72} width={14} height={3} rx={1.5} fill={GOLD} />
      <Path d={createSparklePath(76, 58, 6) + createSparklePath(17, 19, 5)} fill={colors.accent} />
      <Path d={createSparklePath(21, 59, 4) + createSparklePath(79, 15, 7)} fill={GOLD} />
    </Svg>
  );
}
