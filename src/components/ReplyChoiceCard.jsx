import { Card, Row, StatusTag, Typography } from '../design-system';

/** One option of a situation tree: the approach's name and its wording. */
export function ReplyChoiceCard({ option, onPress }) {
  return (
    <Card
      gap="sm"
      testID="reply-choice"
      aria-label={`${option.approach}: ${option.text}`}
      onPress={onPress}
    >
      <Row>
        <StatusTag label={option.approach} />
      </Row>
      <Typography variant="spoken">{option.text}</Typography>
    </Card>
  );
}
