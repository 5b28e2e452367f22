import { ROUTES } from '../../components/routes';
import { OrderStepsScreen } from './screens/OrderStepsScreen';

export const stepsFeature = {
  screens: { [ROUTES.orderSteps]: OrderStepsScreen },
};
