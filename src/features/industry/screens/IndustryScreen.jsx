import { LabelledMeter } from '../../../components/LabelledMeter';
import { StackPage } from '../../../components/StackPage';
import { getBook, getIndustry, listQuizItems } from '../../../content/industries';
import { Section, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { BookCard } from '../components/BookCard';
import { useAnswerCounts } from '../useAnswerCounts';

export function IndustryScreen({ route }) {
  const { t, language } = useLocale('industry');
  const industry = getIndustry(language, route.params.industryId);
  const [primer, ...books] = industry.books.map(({ id }) => getBook(language, id));
  const items = listQuizItems(industry);
  const { understoodCount } = useAnswerCounts(items);
  return (
    <StackPage title={industry.name}>
      <Stack>
        <Typography variant="title">{industry.tagline}</Typography>
        <LabelledMeter
          ratio={understoodCount / items.length}
          label={t('understoodCount', { understoodCount, total: items.length })}
        />
      </Stack>
      <Section title={t('section.primer')}>
        <BookCard book={primer} />
      </Section>
      <Section title={t('section.books')}>
        {books.map(book => (
          <BookCard key={book.id} book={book} />
        ))}
      </Section>
    </StackPage>
  );
}
