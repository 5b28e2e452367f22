import { ROUTES } from '../../components/routes';
import { ProgressScreen } from './screens/ProgressScreen';

export const progressFeature = {
  screens: { [ROUTES.progress]: ProgressScreen },
};
