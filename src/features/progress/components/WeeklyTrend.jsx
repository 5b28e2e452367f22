import { useState } from 'react';
import { Card, LineChart, PillRadioGroup, Section, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

const AXIS_TICKS = {
  recallRate: [0, 0.25, 0.5, 0.75, 1],
  responseSeconds: [0, 0.8, 1.6, 2.4, 3.2],
};
const MIN_POINT_COUNT = 2;

/** A line of one metric over `weeks`. A week without rounds is a gap. */
export function WeeklyTrend({ weeks }) {
  const { t, formatDate } = useLocale('progress');
  const [metric, setMetric] = useState('recallRate');
  const formatValue = value => t(`value.${metric}`, { value });
  const points = weeks.map(week => ({
    label: t('weekOf', { date: formatDate(week.weekStart, 'day') }),
    value: week[metric],
  }));
  const pointTexts = points
    .filter(point => point.value !== null)
    .map(point => `${point.label} ${formatValue(point.value)}`);

  return (
    <Section title={t('trend.title')}>
      <Card gap="sm">
        <PillRadioGroup
          label={t('trend.title')}
          options={Object.keys(AXIS_TICKS).map(value => ({ value, label: t(`metric.${value}`) }))}
          value={metric}
          onChange={setMetric}
        />
        {pointTexts.length >= MIN_POINT_COUNT ? (
          <LineChart
            points={points}
            ticks={AXIS_TICKS[metric]}
            formatValue={formatValue}
            summary={`${t(`metric.${metric}`)}: ${pointTexts.join(', ')}`}
          />
        ) : (
          <Typography color="muted">{t('trend.tooFewWeeks')}</Typography>
        )}
      </Card>
    </Section>
  );
}
