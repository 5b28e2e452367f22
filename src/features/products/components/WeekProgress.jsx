import { LabelledMeter } from '../../../components/LabelledMeter';
import { Typography } from '../../../design-system';
import { REQUIRED_READ_COUNT } from '../../../domain/product';
import { toWholePercent } from '../../../domain/score';
import { useLocale } from '../../../i18n';
import { formatReadCount } from '../formatReadCount';

/** What has been done in `week`: the summary, the number of reads or the best score. */
export function WeekProgress({ product, week }) {
  const { t } = useLocale('products');
  const { week1Summary, week2Reads, week3BestScore, currentWeek } = product;

  if (week === 1 && week1Summary !== null) {
    return currentWeek === 3 ? (
      <Typography color="muted">{t('summary.hidden')}</Typography>
    ) : (
      <Typography numberOfLines={4}>{week1Summary}</Typography>
    );
  }
  if (week === 2) {
    return (
      <LabelledMeter
        ratio={Math.min(week2Reads / REQUIRED_READ_COUNT, 1)}
        label={formatReadCount(t, week2Reads)}
      />
    );
  }
  if (week === 3 && week3BestScore !== null) {
    return (
      <LabelledMeter
        ratio={week3BestScore}
        label={t('recite.bestPercent', { percent: toWholePercent(week3BestScore) })}
      />
    );
  }
  return null;
}
