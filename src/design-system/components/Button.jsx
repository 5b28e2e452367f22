import { ActivityIndicator } from 'react-native';
import { Icon } from '../Icon';
import { createStyles, useTheme } from '../theme';
import { radius, sizes, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const LABEL_COLORS = {
  primary: 'onFill',
  soft: 'accent',
  outline: 'text',
  link: 'accent',
  danger: 'onFill',
  dangerOutline: 'danger',
};

/**
 * `kind` is a key of LABEL_COLORS. `size` is 'compact', 'regular' or 'thumb'. `fill` shares a row
 * equally with its siblings.
 */
export function Button({
  label,
  kind = 'primary',
  size = 'regular',
  icon,
  fill = false,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[size], styles[kind], fill && styles.fill, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Typography
        variant={size === 'compact' ? 'label' : 'subheading'}
        color={color}
        align="center"
        maxFontSizeMultiplier={fill ? 1.3 : 1.5}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.field },
  thumb: { minHeight: sizes.thumbButton, borderRadius: radius.card },
  primary: { backgroundColor: colors.accentFill },
  soft: { backgroundColor: colors.accentSoft },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  danger: { backgroundColor: colors.dangerFill },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger },
}));
