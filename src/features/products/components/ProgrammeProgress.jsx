import { Meter, Row, Stack, StatusTag, useTheme } from '../../../design-system';
import { getWeekStatus, WEEKS } from '../../../domain/product';
import { useLocale } from '../../../i18n';

/** The product's stage, beside one bar for each week. */
export function ProgrammeProgress({ product }) {
  const { t } = useLocale('products');
  const { colors } = useTheme();
  const isDone = product.currentWeek === 'done';
  return (
    <Row testID="product-stage">
      <StatusTag
        icon={isDone ? 'check' : undefined}
        label={t(`stage.${product.currentWeek}`)}
        tone={isDone ? 'success' : 'accent'}
      />
      <Stack fill>
        <Row gap="xs">
          {WEEKS.map(week => (
            <Stack key={week} fill>
              <Meter
                ratio={getWeekStatus(product, week) === 'complete' ? 1 : 0}
                fillColor={isDone ? colors.success : undefined}
              />
            </Stack>
          ))}
        </Row>
      </Stack>
    </Row>
  );
}
