import { ArticleSection } from '../../../components/ArticleSection';
import { Callout } from '../../../components/Callout';
import { Card, IconTile, Row, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

const PROSE_SECTIONS = ['buyers', 'moneyFlow', 'pains', 'calendar'];

export function Primer({ book }) {
  const { t } = useLocale('industry');
  const { primer, tagline } = book.industry;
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
      {PROSE_SECTIONS.map(name => (
        <ArticleSection key={name} heading={t(`primer.${name}`)} paragraphs={[primer[name]]} />
      ))}
      <ArticleSection heading={t('primer.terms')}>
        <Card gap="lg">
          {primer.terms.map(({ term, meaning }) => (
            <Stack key={term} gap="xxs" accessible>
              <Typography variant="subheading" color="accent">
                {term}
              </Typography>
              <Typography variant="reading">{meaning}</Typography>
            </Stack>
          ))}
        </Card>
      </ArticleSection>
      <ArticleSection heading={t('primer.firstQuestions')}>
        <Card gap="lg">
          {primer.firstQuestions.map((question, index) => (
            <Row key={question} align="flex-start">
              <IconTile text={index + 1} />
              <Stack fill>
                <Typography variant="spoken">{question}</Typography>
              </Stack>
            </Row>
          ))}
        </Card>
      </ArticleSection>
    </>
  );
}
