import { View } from 'react-native';
import { createStyles } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { MenuItem } from './MenuItem';
import { SlidingView } from './SlidingView';

const KNOB_SIZE = 20;

/** A MenuCard row that is a switch across its whole width. */
export function ToggleItem({ isOn, onChange, ...props }) {
  const styles = useStyles();
  return (
    <MenuItem
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <SlidingView offset={isOn ? KNOB_SIZE : 0} style={styles.knob} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(colors => ({
  track: {
    width: 2 * (KNOB_SIZE + spacing.xs),
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { backgroundColor: colors.accentFill },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
  },
}));
