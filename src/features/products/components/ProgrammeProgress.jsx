import { View } from 'react-native';
import { createStyles, radius, Row, spacing, StatusTag } from '../../../design-system';
import { getWeekStatus, WEEKS } from '../../../domain/product';
import { useLocale } from '../../../i18n';

/** The product's stage, beside one bar for each week. */
export function ProgrammeProgress({ product }) {
  const styles = useStyles();
  const { t } = useLocale('products');
  const isDone = product.currentWeek === 'done';
  const completeStyle = isDone ? styles.doneBar : styles.completeBar;
  return (
    <Row testID="product-stage">
      <StatusTag
        icon={isDone ? 'check' : undefined}
        label={t(`stage.${product.currentWeek}`)}
        tone={isDone ? 'success' : 'accent'}
      />
      <View style={styles.bars}>
        {WEEKS.map(week => (
          <View
            key={week}
            style={[styles.bar, getWeekStatus(product, week) === 'complete' && completeStyle]}
          />
        ))}
      </View>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  bars: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  bar: { flex: 1, height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.track },
  completeBar: { backgroundColor: colors.series[0] },
  doneBar: { backgroundColor: colors.success },
}));
