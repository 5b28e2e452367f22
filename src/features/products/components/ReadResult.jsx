import { ScoreCard } from '../../../components/ScoreCard';
import { Card, Section, Typography } from '../../../design-system';
import { REQUIRED_READ_COUNT } from '../../../domain/product';
import { useLocale } from '../../../i18n';

export function ReadResult({ product }) {
  const { t } = useLocale('products');
  const remainingCount = REQUIRED_READ_COUNT - product.week2Reads;
  return (
    <>
      <ScoreCard
        title={t('read.logged')}
        value={
          remainingCount >= 0
            ? `${product.week2Reads} / ${REQUIRED_READ_COUNT}`
            : product.week2Reads
        }
        message={
          remainingCount > 0 ? t('read.remaining', { count: remainingCount }) : t('read.complete')
        }
        color={remainingCount > 0 ? 'accent' : 'success'}
      />
      <Section title={t('summary.label')}>
        <Card>
          <Typography variant="spoken">{product.week1Summary}</Typography>
        </Card>
      </Section>
    </>
  );
}
