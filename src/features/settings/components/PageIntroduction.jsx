import { IconTile, Stack, Typography } from '../../../design-system';

/** The icon, heading and explanation at the top of a settings page. */
export function PageIntroduction({ icon, title, message }) {
  return (
    <Stack>
      <IconTile icon={icon} />
      <Stack gap="xs">
        <Typography variant="heading" role="heading" aria-level={2}>
          {title}
        </Typography>
        <Typography color="muted">{message}</Typography>
      </Stack>
    </Stack>
  );
}
