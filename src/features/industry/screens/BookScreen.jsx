import { Callout } from '../../../components/Callout';
import { StackPage } from '../../../components/StackPage';
import { getBook } from '../../../content/industries';
import { Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { BookActions } from '../components/BookActions';
import { BookHeading } from '../components/BookHeading';
import { QuizTopics } from '../components/QuizTopics';

export function BookScreen({ route }) {
  const { t, language } = useLocale('industry');
  const book = getBook(language, route.params.bookId);
  return (
    <StackPage
      title={t(`book.kind.${book.kind}`)}
      subtitle={book.industry.name}
      footer={<BookActions bookId={book.id} />}
    >
      <BookHeading book={book} />
      <Callout icon="idea" label={t('book.readingGoal')} text={book.readingGoal} />
      <QuizTopics items={book.quizItems} />
      <Typography variant="caption" color="faint">
        {t(`book.howToRead.${book.kind}`)}
      </Typography>
    </StackPage>
  );
}
