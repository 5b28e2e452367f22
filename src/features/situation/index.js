import { ROUTES } from '../../components/routes';
import { FlowBuilderScreen } from './screens/FlowBuilderScreen';
import { ReadAloudScreen } from './screens/ReadAloudScreen';
import { ReplyEditorScreen } from './screens/ReplyEditorScreen';
import { SituationPracticeScreen } from './screens/SituationPracticeScreen';

export const situationFeature = {
  screens: {
    [ROUTES.situationPractice]: SituationPracticeScreen,
    [ROUTES.flowBuilder]: FlowBuilderScreen,
    [ROUTES.readAloud]: ReadAloudScreen,
  },
  editors: { [ROUTES.replyEditor]: ReplyEditorScreen },
};
