import { ROUTES } from '../../components/routes';
import { BonusEditorScreen } from './screens/BonusEditorScreen';
import { SalaryEditorScreen } from './screens/SalaryEditorScreen';
import { SalaryHistoryScreen } from './screens/SalaryHistoryScreen';
import { SalaryScreen } from './screens/SalaryScreen';

export const salaryFeature = {
  tab: { name: ROUTES.salary, icon: 'salary', component: SalaryScreen },
  screens: { [ROUTES.salaryHistory]: SalaryHistoryScreen },
  editors: { [ROUTES.salaryEditor]: SalaryEditorScreen, [ROUTES.bonusEditor]: BonusEditorScreen },
};
