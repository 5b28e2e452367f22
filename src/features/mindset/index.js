import { ROUTES } from '../../components/routes';
import { MindsetScreen } from './screens/MindsetScreen';
import { SalesOsScreen } from './screens/SalesOsScreen';
import { SalesSkillScreen } from './screens/SalesSkillScreen';

export const mindsetFeature = {
  screens: {
    [ROUTES.mindset]: MindsetScreen,
    [ROUTES.salesSkill]: SalesSkillScreen,
    [ROUTES.salesOs]: SalesOsScreen,
  },
};
