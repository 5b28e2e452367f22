import { Card, Typography, useAnnouncement } from '../design-system';

/** The headline figure of a finished drill, which is announced when it appears. */
export function ScoreCard({ title, value, message, color = 'accent' }) {
  const summary = `${title}: ${value}. ${message}`;
  useAnnouncement(summary);
  return (
    <Card gap="xs" accessible role="status" aria-label={summary}>
      <Typography color="muted" align="center">
        {title}
      </Typography>
      <Typography variant="hero" color={color} align="center">
        {value}
      </Typography>
      <Typography align="center">{message}</Typography>
    </Card>
  );
}
