import { ArticleSection } from '../../../components/ArticleSection';
import { Callout } from '../../../components/Callout';
import { Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { FirstQuestions } from './FirstQuestions';
import { Glossary } from './Glossary';

const PROSE_SECTIONS = ['buyers', 'moneyFlow', 'pains', 'calendar'];

export function Primer({ book }) {
  const { t } = useLocale('industry');
  const { primer, tagline } = book.industry;
  const sections = [
    ...PROSE_SECTIONS.map(name => ({ name, paragraphs: [primer[name]] })),
    { name: 'terms', children: <Glossary terms={primer.terms} /> },
    { name: 'firstQuestions', children: <FirstQuestions questions={primer.firstQuestions} /> },
  ];
  return (
    <>
      <Stack gap="xs">
        <Typography variant="title" role="heading" aria-level={2}>
          {book.title}
        </Typography>
        <Typography variant="reading" color="muted">
          {tagline}
        </Typography>
      </Stack>
      <Callout icon="idea" label={t('book.readingGoal')} text={book.readingGoal} />
      {sections.map(({ name, ...props }) => (
        <ArticleSection key={name} heading={t(`primer.${name}`)} {...props} />
      ))}
    </>
  );
}
