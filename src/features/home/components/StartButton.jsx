import {
  createStyles,
  Icon,
  radius,
  sizes,
  spacing,
  Touchable,
  Typography,
} from '../../../design-system';

/** A button with inverted colours, for an accent-filled card. */
export function StartButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="accentFill" />
      <Typography
        variant="subheading"
        color="accentFill"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Typography>
      <Icon name="next" color="accentFill" />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.onFill,
  },
  label: { flex: 1 },
}));
