import { ROUTES } from '../../components/routes';
import { ObjectionEditorScreen } from './screens/ObjectionEditorScreen';
import { ObjectionsScreen } from './screens/ObjectionsScreen';

export const objectionsFeature = {
  screens: { [ROUTES.objections]: ObjectionsScreen },
  editors: { [ROUTES.objectionEditor]: ObjectionEditorScreen },
};
