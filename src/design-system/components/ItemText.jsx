import { Row } from './Row';
import { Stack } from './Stack';
import { Typography } from './Typography';

/** The title and optional subtitle that fill the middle of a row. */
export function ItemText({ title, subtitle, color = 'text', children }) {
  return (
    <Stack gap="xxs" fill>
      <Typography variant="label" color={color}>
        {title}
      </Typography>
      {Boolean(subtitle) && (
        <Typography variant="caption" color="muted">
          {subtitle}
        </Typography>
      )}
      {children && <Row>{children}</Row>}
    </Stack>
  );
}
