import { useSelector } from 'react-redux';
import { Card, Icon, Row, Section, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { selectLatestAnswers } from '../../../stores/quizResults';
import { describeAnswer } from '../describeAnswer';

/** What a book's quiz asks, each item marked with its latest answer. */
export function QuizTopics({ items }) {
  const { t } = useLocale('industry');
  const latestAnswers = useSelector(selectLatestAnswers);

  function renderItem({ id, prompt }) {
    const { icon, tone, labelKey } = describeAnswer(latestAnswers.get(id));
    return (
      <Row key={id} gap="sm" align="flex-start" accessible accessibilityHint={t(labelKey)}>
        <Icon name={icon} color={tone} />
        <Stack fill>
          <Typography>{prompt}</Typography>
        </Stack>
      </Row>
    );
  }

  return (
    <Section title={t('book.quizTopics')}>
      <Card>{items.map(renderItem)}</Card>
    </Section>
  );
}
