import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { Card, Icon, Row, Stack, StatusTag, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useAnswerCounts } from '../useAnswerCounts';
import { BookCover } from './BookCover';

export function BookCard({ book }) {
  const { t } = useLocale('industry');
  const navigation = useNavigation();
  const { understoodCount, queuedCount } = useAnswerCounts(book.quizItems);
  const isQuizTaken = understoodCount + queuedCount > 0;
  const byline = book.authors ?? t('primer.byline');
  const progress = t('understoodCount', { understoodCount, total: book.quizItems.length });
  return (
    <Card
      testID="book-card"
      aria-label={book.title}
      accessibilityHint={isQuizTaken ? `${byline}, ${progress}` : byline}
      onPress={() => navigation.navigate(ROUTES.book, { bookId: book.id })}
    >
      <Row gap="lg">
        <BookCover book={book} />
        <Stack gap="xs" align="flex-start" fill>
          <Typography variant="subheading">{book.title}</Typography>
          <Typography variant="caption" color="muted">
            {byline}
          </Typography>
          {isQuizTaken && (
            <StatusTag label={progress} tone={queuedCount > 0 ? 'accent' : 'success'} />
          )}
        </Stack>
        <Icon name="next" color="faint" />
      </Row>
    </Card>
  );
}
