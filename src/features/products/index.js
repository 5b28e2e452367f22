import { ROUTES } from '../../components/routes';
import { ProductEditorScreen } from './screens/ProductEditorScreen';
import { ProductReadAloudScreen } from './screens/ProductReadAloudScreen';
import { ProductReciteScreen } from './screens/ProductReciteScreen';
import { ProductScreen } from './screens/ProductScreen';
import { ProductsScreen } from './screens/ProductsScreen';
import { ProductSummaryScreen } from './screens/ProductSummaryScreen';

export const productsFeature = {
  screens: {
    [ROUTES.products]: ProductsScreen,
    [ROUTES.product]: ProductScreen,
    [ROUTES.productReadAloud]: ProductReadAloudScreen,
    [ROUTES.productRecite]: ProductReciteScreen,
  },
  editors: {
    [ROUTES.productEditor]: ProductEditorScreen,
    [ROUTES.productSummary]: ProductSummaryScreen,
  },
};
