import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../../components/routes';
import { Icon, IconTile, spacing, Stack, Touchable, Typography } from '../../../design-system';
import { getMonthNumber } from '../../../domain/month';
import { useLocale } from '../../../i18n';
import { useAmountFormat } from '../hooks';

/** A MenuCard row for a month or a bonus, which opens its editor. */
export function PayEntryItem({ entry: { type, record } }) {
  const { t, formatDate } = useLocale('salary');
  const { formatAmount, describeAmount } = useAmountFormat();
  const navigation = useNavigation();
  const isBonus = type === 'bonus';
  const month = formatDate(record.month, 'month');
  const title = isBonus
    ? t('bonus.entryTitle', { name: record.label || t('bonus.defaultName'), month })
    : month;

  function openEditor() {
    if (isBonus) navigation.navigate(ROUTES.bonusEditor, { bonusId: record.id });
    else navigation.navigate(ROUTES.salaryEditor, { salaryMonthId: record.id });
  }

  return (
    <Touchable
      testID={`${type}-entry`}
      aria-label={`${title}, ${describeAmount(record.takeHome)}`}
      onPress={openEditor}
      style={styles.row}
    >
      {isBonus ? (
        <IconTile icon="bonus" tone="warning" />
      ) : (
        <IconTile text={getMonthNumber(record.month)} />
      )}
      <Stack gap="xxs" fill>
        <Typography variant="caption" color="muted" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="subheading">{formatAmount(record.takeHome)}</Typography>
      </Stack>
      <Icon name="next" color="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
