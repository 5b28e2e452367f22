import { ROUTES } from '../../../components/routes';
import { TabPage } from '../../../components/TabPage';
import { FloatingButton } from '../../../design-system';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectPayEntries, selectSortedSalaryMonths } from '../../../stores/salaryMonths';
import { EmptySalary } from '../components/EmptySalary';
import { HideAmountsSwitch } from '../components/HideAmountsSwitch';
import { SalaryOverview } from '../components/SalaryOverview';

export function SalaryScreen({ navigation }) {
  const { t } = useLocale('salary');
  const salaryMonths = useFocusedSelector(selectSortedSalaryMonths);
  const hasEntries = useFocusedSelector(state => selectPayEntries(state).length > 0);
  const hasMonths = salaryMonths.length > 0;
  const openEditor = () => navigation.navigate(ROUTES.salaryEditor);

  return (
    <TabPage
      caption={t('caption')}
      title={t('common:tab.Salary')}
      headerAction={hasEntries && <HideAmountsSwitch />}
      floatingButton={hasMonths && <FloatingButton label={t('addMonth')} onPress={openEditor} />}
    >
      {hasMonths ? (
        <SalaryOverview salaryMonths={salaryMonths} />
      ) : (
        <EmptySalary hasBonuses={hasEntries} onAddMonth={openEditor} />
      )}
    </TabPage>
  );
}
