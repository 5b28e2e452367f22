import { View } from 'react-native';
import { Icon } from '../Icon';
import { createStyles } from '../theme';
import { radius, sizes, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A small rounded button. Given `isOn`, it is a switch. */
export function Pill({ label, icon, isOn, ...props }) {
  const styles = useStyles();
  const color = isOn ? 'onFill' : 'accent';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isOn && styles.pillOn]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Typography variant="tag" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  pillOn: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
