import { createStyles } from '../theme';
import { radius, sizes, spacing } from '../tokens/layout';
import { useAnnouncement } from '../useAnnouncement';
import { Stack } from './Stack';
import { Typography } from './Typography';

/** The label above a form control and the error, or else the hint, below it. */
export function FieldFrame({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <Stack gap="sm">
      {Boolean(label) && (
        <Typography variant="label" color="muted">
          {label}
        </Typography>
      )}
      {children}
      {Boolean(error) && (
        <Typography variant="caption" color="danger" role="alert">
          {error}
        </Typography>
      )}
      {!error && Boolean(hint) && (
        <Typography variant="caption" color="faint">
          {hint}
        </Typography>
      )}
    </Stack>
  );
}

/** The box that text inputs and pickers share. */
export const useFieldStyles = createStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.warning, backgroundColor: colors.warningSoft },
  focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
  text: { flex: 1, minWidth: 0, paddingHorizontal: spacing.md, color: colors.text },
}));
