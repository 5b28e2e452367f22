import { ROUTES } from '../../components/routes';

/** The screen and icon of each week's task. */
export const WEEK_TASKS = {
  1: { route: ROUTES.productSummary, icon: 'edit' },
  2: { route: ROUTES.productReadAloud, icon: 'speaker' },
  3: { route: ROUTES.productRecite, icon: 'hide' },
};
