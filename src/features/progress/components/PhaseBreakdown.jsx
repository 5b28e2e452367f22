import { BarChart, Card, Section, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function PhaseBreakdown({ phases }) {
  const { t } = useLocale('progress');

  function formatMetrics(summary) {
    if (summary.roundCount === 0) return t('noValue');
    return ['recallRate', 'responseSeconds']
      .filter(metric => summary[metric] !== null)
      .map(metric => t(`value.${metric}`, { value: summary[metric] }))
      .join(' · ');
  }

  const bars = phases.map(summary => ({
    key: summary.phase,
    label: t(`common:phase.${summary.phase}`),
    value: summary.recallRate ?? 0,
    valueLabel: formatMetrics(summary),
  }));
  return (
    <Section title={t('phases.title')}>
      <Card gap="lg" testID="phase-breakdown">
        <BarChart bars={bars} maxValue={1} />
        <Typography variant="caption" color="faint">
          {t('phases.footnote')}
        </Typography>
      </Card>
    </Section>
  );
}
