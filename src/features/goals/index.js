import { ROUTES } from '../../components/routes';
import { GoalEditorScreen } from './screens/GoalEditorScreen';
import { GoalsScreen } from './screens/GoalsScreen';

export const goalsFeature = {
  screens: { [ROUTES.goals]: GoalsScreen },
  editors: { [ROUTES.goalEditor]: GoalEditorScreen },
};
