import { CurrencyItem } from '../../../components/CurrencyItem';
import { Button, EmptyView, MenuCard } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { AddBonusItem } from './AddBonusItem';
import { RecentEntries } from './RecentEntries';

export function EmptySalary({ hasBonuses, onAddMonth }) {
  const { t } = useLocale('salary');
  return (
    <>
      <EmptyView icon="salary" title={t('empty.title')} message={t('empty.message')}>
        <Button icon="add" label={t('addMonth')} onPress={onAddMonth} />
      </EmptyView>
      <MenuCard>
        <CurrencyItem />
        {!hasBonuses && <AddBonusItem />}
      </MenuCard>
      {hasBonuses && <RecentEntries />}
    </>
  );
}
