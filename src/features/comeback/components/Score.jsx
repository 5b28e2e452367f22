import { ScoreCard } from '../../../components/ScoreCard';
import { Card, MetricCard, Row, Section, Stack, Typography } from '../../../design-system';
import { summarizeSession } from '../../../domain/comeback';
import { useLocale } from '../../../i18n';

export function Score({ results }) {
  const { t } = useLocale('comeback');
  const { recalledCount, averageMs, fastestMs, missedReplies } = summarizeSession(results);
  const formatTime = milliseconds => t('common:seconds', { value: milliseconds / 1000 });

  return (
    <>
      <ScoreCard
        title={t('score.title')}
        value={`${recalledCount} / ${results.length}`}
        message={missedReplies.length === 0 ? t('score.perfect') : t('score.encouragement')}
      />
      {recalledCount > 0 && (
        <Row align="stretch">
          <MetricCard icon="timer" label={t('score.average')} value={formatTime(averageMs)} />
          <MetricCard icon="comeback" label={t('score.fastest')} value={formatTime(fastestMs)} />
        </Row>
      )}
      {missedReplies.length > 0 && (
        <Section title={t('score.misses')}>
          {missedReplies.map(({ stepId, customerLine, reply }) => (
            <Card key={stepId} testID="missed-reply">
              <Stack gap="xs">
                <Typography variant="label" color="muted">
                  {customerLine}
                </Typography>
                <Typography variant="spoken">{reply}</Typography>
              </Stack>
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
