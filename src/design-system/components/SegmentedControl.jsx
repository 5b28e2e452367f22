import { View } from 'react-native';
import { createStyles } from '../theme';
import { radius, shadows, sizes, spacing } from '../tokens/layout';
import { SlidingView } from './SlidingView';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Selects one of `options` (`{ value, label }`). `label` is the accessible name of the group. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <View style={styles.track}>
      <View role="tablist" aria-label={label} style={styles.segments}>
        <SlidingView
          offset={`${selectedIndex * 100}%`}
          style={[styles.thumb, { width: `${100 / options.length}%` }]}
        />
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={index === selectedIndex}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Typography
              variant="label"
              color={index === selectedIndex ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { padding: spacing.xxs, borderRadius: radius.control, backgroundColor: colors.track },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.control - spacing.xxs,
    backgroundColor: colors.thumb,
    boxShadow: shadows.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
}));
