import { PRODUCT_WEEK_ROUTES } from '../../components/routes';

/** The screen and icon of each week's task. */
export const WEEK_TASKS = {
  1: { route: PRODUCT_WEEK_ROUTES[1], icon: 'edit' },
  2: { route: PRODUCT_WEEK_ROUTES[2], icon: 'speaker' },
  3: { route: PRODUCT_WEEK_ROUTES[3], icon: 'hide' },
};
