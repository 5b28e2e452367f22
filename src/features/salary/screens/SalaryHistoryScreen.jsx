import { useMemo } from 'react';
import { PageList } from '../../../components/PageList';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { EmptyView, FloatingButton, MenuCard, Typography } from '../../../design-system';
import { insertYearHeadings } from '../../../domain/salary';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectPayEntries } from '../../../stores/salaryMonths';
import { HideAmountsSwitch } from '../components/HideAmountsSwitch';
import { PayEntryItem } from '../components/PayEntryItem';

const getRowType = row => row.type;

function renderRow({ item: row }) {
  if (row.type === 'year') {
    return (
      <Typography variant="subheading" role="heading" aria-level={2}>
        {row.year}
      </Typography>
    );
  }
  return (
    <MenuCard>
      <PayEntryItem entry={row} />
    </MenuCard>
  );
}

export function SalaryHistoryScreen({ navigation }) {
  const { t } = useLocale('salary');
  const entries = useFocusedSelector(selectPayEntries);
  const rows = useMemo(() => insertYearHeadings(entries), [entries]);

  return (
    <StackPage
      title={t('history.title')}
      isScrollable={false}
      headerAction={<HideAmountsSwitch />}
      floatingButton={
        <FloatingButton
          label={t('addMonth')}
          onPress={() => navigation.navigate(ROUTES.salaryEditor)}
        />
      }
    >
      <PageList
        hasFloatingButton
        data={rows}
        getItemType={getRowType}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyView icon="salary" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </StackPage>
  );
}
