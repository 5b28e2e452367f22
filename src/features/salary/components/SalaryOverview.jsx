import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { SegmentedControl } from '../../../design-system';
import { MIN_CHART_MONTH_COUNT, PERIODS, summarizePeriod } from '../../../domain/salary';
import { useLocale } from '../../../i18n';
import { selectBonuses } from '../../../stores/bonuses';
import { CompositionCard } from './CompositionCard';
import { PeerCard } from './PeerCard';
import { RecentEntries } from './RecentEntries';
import { StudyHoursCard } from './StudyHoursCard';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';
import { TrophyCard } from './TrophyCard';

const INITIAL_PERIOD = '6M';

export function SalaryOverview({ salaryMonths }) {
  const { t } = useLocale('salary');
  const bonuses = useSelector(selectBonuses);
  const [period, setPeriod] = useState(INITIAL_PERIOD);
  const summary = useMemo(
    () => summarizePeriod(salaryMonths, bonuses, period),
    [salaryMonths, bonuses, period],
  );
  // The cards below the first screenful render after it has been painted.
  const deferredSummary = useDeferredValue(summary, null);

  return (
    <>
      <SegmentedControl
        label={t('period.label')}
        options={PERIODS.map(value => ({ value, label: t(`period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <TotalsCard summary={summary} />
      <TrendCard records={summary.records} />
      {deferredSummary && (
        <>
          <TrophyCard salaryMonths={salaryMonths} />
          {deferredSummary.records.length >= MIN_CHART_MONTH_COUNT && (
            <CompositionCard summary={deferredSummary} />
          )}
          <PeerCard salaryMonths={salaryMonths} />
          <StudyHoursCard records={deferredSummary.records} />
          <RecentEntries />
        </>
      )}
    </>
  );
}
