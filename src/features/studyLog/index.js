import { ROUTES } from '../../components/routes';
import { SessionEditorScreen } from './screens/SessionEditorScreen';
import { StudyLogScreen } from './screens/StudyLogScreen';

export const studyLogFeature = {
  screens: { [ROUTES.studyLog]: StudyLogScreen },
  editors: { [ROUTES.sessionEditor]: SessionEditorScreen },
};
