import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MenuCard, MenuItem, Row, spacing, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

const LISTED_TABLES = [
  'goals',
  'flows',
  'objections',
  'rounds',
  'products',
  'quizResults',
  'sessions',
  'weeklyReviews',
  'salaryMonths',
  'bonuses',
];

/** A backup file's name, its export time and its record counts. */
export const BackupSummary = memo(function BackupSummaryCard({
  fileName,
  backup: { exportedAt, tables },
}) {
  const { t, formatDate } = useLocale('settings');
  return (
    <MenuCard>
      <MenuItem
        icon="document"
        title={fileName}
        subtitle={t('restore.exportedAt', {
          date: formatDate(exportedAt),
          time: formatDate(exportedAt, 'time'),
        })}
      />
      <Stack style={styles.counts}>
        {LISTED_TABLES.map(table => (
          <Row key={table} accessible>
            <Typography color="muted" style={styles.tableName}>
              {t(`restore.table.${table}`)}
            </Typography>
            <Typography variant="label">
              {t('common:number', { value: tables[table].length })}
            </Typography>
          </Row>
        ))}
      </Stack>
    </MenuCard>
  );
});

const styles = StyleSheet.create({
  counts: { padding: spacing.lg },
  tableName: { flex: 1 },
});
