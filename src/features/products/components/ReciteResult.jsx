import { ScoreCard } from '../../../components/ScoreCard';
import { MetricCard, Row } from '../../../design-system';
import { isPassingScore, PASSING_SCORE } from '../../../domain/product';
import { toWholePercent } from '../../../domain/score';
import { useLocale } from '../../../i18n';
import { MissedWords } from './MissedWords';

export function ReciteResult({ result, bestScore }) {
  const { t } = useLocale('products');
  const { score, matchedCount, tokenCount, spans } = result;
  const hasPassed = isPassingScore(score);
  return (
    <>
      <ScoreCard
        title={t('recite.score')}
        value={`${toWholePercent(score)}%`}
        message={
          hasPassed
            ? t('recite.passed')
            : t('recite.notPassed', { percent: toWholePercent(PASSING_SCORE) })
        }
        color={hasPassed ? 'success' : 'accent'}
      />
      <Row align="stretch">
        <MetricCard
          icon="check"
          label={t('recite.matched')}
          value={`${matchedCount} / ${tokenCount}`}
        />
        <MetricCard
          icon="progress"
          label={t('recite.best')}
          value={`${toWholePercent(bestScore)}%`}
        />
      </Row>
      {matchedCount < tokenCount && <MissedWords spans={spans} />}
    </>
  );
}
