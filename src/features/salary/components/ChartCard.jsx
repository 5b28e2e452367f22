import { Card, Typography } from '../../../design-system';

export function ChartCard({ title, children, ...props }) {
  return (
    <Card {...props}>
      <Typography variant="subheading" role="heading" aria-level={2}>
        {title}
      </Typography>
      {children}
    </Card>
  );
}
