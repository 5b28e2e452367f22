import {
  Card,
  MetricCard,
  Row,
  Section,
  Stack,
  Typography,
  useAnnouncement,
} from '../../../design-system';
import { summarizeSession } from '../../../domain/comeback';
import { useLocale } from '../../../i18n';

export function Score({ results }) {
  const { t } = useLocale('comeback');
  const { recalledCount, averageMs, fastestMs, missedReplies } = summarizeSession(results);
  const summary = t('score.summary', { recalledCount, total: results.length });
  useAnnouncement(summary);
  const formatTime = milliseconds => t('common:seconds', { value: milliseconds / 1000 });

  return (
    <>
      <Card gap="xs" accessible role="status" aria-label={summary}>
        <Typography color="muted" align="center">
          {t('score.title')}
        </Typography>
        <Typography variant="hero" color="accent" align="center">
          {`${recalledCount} / ${results.length}`}
        </Typography>
        <Typography align="center">
          {missedReplies.length === 0 ? t('score.perfect') : t('score.encouragement')}
        </Typography>
      </Card>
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
