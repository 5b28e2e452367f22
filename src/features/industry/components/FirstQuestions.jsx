import { Card, IconTile, Row, Stack, Typography } from '../../../design-system';

export function FirstQuestions({ questions }) {
  return (
    <Card gap="lg">
      {questions.map((question, index) => (
        <Row key={question} align="flex-start">
          <IconTile text={index + 1} />
          <Stack fill>
            <Typography variant="spoken">{question}</Typography>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
