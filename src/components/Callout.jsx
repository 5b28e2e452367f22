import { createStyles, Icon, radius, Row, spacing, Stack, Typography } from '../design-system';

/** A short labelled passage on a tint, set apart from the text around it. */
export function Callout({ icon, label, text }) {
  const styles = useStyles();
  return (
    <Stack gap="xs" accessible style={styles.callout}>
      <Row gap="xs">
        <Icon name={icon} size={16} />
        <Typography variant="tag" color="accent" style={styles.label}>
          {label}
        </Typography>
      </Row>
      <Typography variant="reading">{text}</Typography>
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  callout: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
  label: { flexShrink: 1 },
}));
