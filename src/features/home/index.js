import { ROUTES } from '../../components/routes';
import { HomeScreen } from './screens/HomeScreen';

export const homeFeature = {
  tab: { name: ROUTES.home, icon: 'home', component: HomeScreen },
};
