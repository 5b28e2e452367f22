import { ROUTES } from '../../components/routes';
import { LearnScreen } from './screens/LearnScreen';

export const learnFeature = {
  tab: { name: ROUTES.learn, icon: 'education', component: LearnScreen },
};
