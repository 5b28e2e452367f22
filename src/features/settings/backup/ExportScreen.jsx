import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { StackPage } from '../../../components/StackPage';
import { Notice } from '../../../design-system';
import { createSalaryCsv } from '../../../domain/salaryCsv';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { exportBackup } from '../../../stores/backup';
import { selectBonuses } from '../../../stores/bonuses';
import { selectSalaryMonths } from '../../../stores/salaryMonths';
import { ExportCard } from './ExportCard';

export function ExportScreen() {
  const { t, formatDate } = useLocale('settings');
  const dispatch = useDispatch();
  const salaryMonths = useSelector(selectSalaryMonths);
  const bonuses = useSelector(selectBonuses);
  const [currency] = useSetting('currency');
  const [damagedMonths, setDamagedMonths] = useState([]);
  const hasPayments = salaryMonths.length + bonuses.length > 0;

  async function createBackupText(onProgress) {
    const backup = await dispatch(exportBackup(onProgress));
    setDamagedMonths(backup.damagedMonths);
    return backup.text;
  }

  function createSalaryText() {
    const getLabel = name => t(`export.csv.${name}`);
    return createSalaryCsv({ salaryMonths, bonuses, currency, getLabel });
  }

  return (
    <StackPage title={t('export.title')}>
      <ExportCard fileType="backup" createText={createBackupText}>
        {damagedMonths.length > 0 && (
          <Notice
            tone="warning"
            message={t('export.damaged', {
              months: damagedMonths.map(month => formatDate(month, 'month')).join(t('separator')),
            })}
          />
        )}
      </ExportCard>
      <ExportCard fileType="salary" createText={createSalaryText} disabled={!hasPayments}>
        {!hasPayments && <Notice message={t('export.noPayments')} />}
      </ExportCard>
      <Notice icon="lock" message={t('export.unencrypted')} />
    </StackPage>
  );
}
