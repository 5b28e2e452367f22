import { memo } from 'react';
import { DonutChart, Notice } from '../../../design-system';
import { sumBy } from '../../../domain/collections';
import { GROSS_PARTS } from '../../../domain/salary';
import { useLocale } from '../../../i18n';
import { useAmountFormat } from '../hooks';
import { ChartCard } from './ChartCard';

export const CompositionCard = memo(({ summary: { records, totals } }) => {
  const { t } = useLocale('salary');
  const { formatAmount, describeAmount, maskFigure } = useAmountFormat();
  const total = sumBy(GROSS_PARTS, name => totals[name]);

  return (
    <ChartCard title={t('composition.title')}>
      {total === 0 ? (
        <Notice message={t('composition.noParts')} />
      ) : (
        <DonutChart
          slices={GROSS_PARTS.map(name => ({
            key: name,
            label: t(`field.${name}`),
            value: totals[name],
            valueLabel: formatAmount(totals[name]),
          }))}
          totalLabel={formatAmount(total)}
          totalCaption={t('composition.total', { monthCount: records.length })}
          formatPercentage={percentage => maskFigure(`${percentage}%`)}
          summary={t('composition.summary', {
            base: describeAmount(totals.base),
            allowances: describeAmount(totals.allowances),
            incentive: describeAmount(totals.incentive),
          })}
        />
      )}
    </ChartCard>
  );
});
