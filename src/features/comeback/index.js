import { ROUTES } from '../../components/routes';
import { QuickComebackScreen } from './screens/QuickComebackScreen';

export const comebackFeature = {
  screens: { [ROUTES.quickComeback]: QuickComebackScreen },
};
