import { useMemo } from 'react';
import { LineChart, Notice } from '../../../design-system';
import { listTakeHomeByMonth, MIN_CHART_MONTH_COUNT } from '../../../domain/salary';
import { useLocale } from '../../../i18n';
import { formatCompact } from '../../../i18n/amountFormats';
import { useAmountFormat } from '../hooks';
import { ChartCard } from './ChartCard';

export function TrendCard({ records }) {
  const { t, language, formatDate } = useLocale('salary');
  const { formatAmount, describeAmount, maskFigure } = useAmountFormat();
  const points = useMemo(
    () =>
      listTakeHomeByMonth(records).map(({ month, takeHome }) => ({
        label: formatDate(month, 'shortMonth'),
        value: takeHome,
      })),
    [records, formatDate],
  );
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];

  return (
    <ChartCard title={t('trend.title')}>
      {records.length < MIN_CHART_MONTH_COUNT ? (
        <Notice icon="progress" message={t('trend.tooFewMonths')} />
      ) : (
        <LineChart
          points={points}
          formatValue={formatAmount}
          formatTick={tick => maskFigure(formatCompact(language, tick))}
          summary={t('trend.summary', {
            firstMonth: firstPoint.label,
            firstAmount: describeAmount(firstPoint.value),
            lastMonth: lastPoint.label,
            lastAmount: describeAmount(lastPoint.value),
          })}
        />
      )}
    </ChartCard>
  );
}
