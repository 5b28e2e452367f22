import { Card, Row, StatusTag, Typography } from '../../../design-system';

/** A quiz item with its explanation. `tag` holds StatusTag props. */
export function ExplanationCard({ item, tag, children }) {
  return (
    <Card testID="explanation-card">
      <Row>
        <StatusTag {...tag} />
      </Row>
      <Typography variant="subheading">{item.prompt}</Typography>
      <Typography variant="reading" color="muted">
        {item.explanation}
      </Typography>
      {children}
    </Card>
  );
}
