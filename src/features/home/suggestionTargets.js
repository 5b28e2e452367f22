import { PRODUCT_WEEK_ROUTES, ROUTES, SKILL_ROUTES } from '../../components/routes';

/** Returns the `icon` of a suggestion, and the `route` and `params` at which its practice starts. */
export function getSuggestionTarget({ kind, phase, product, skillId }) {
  if (phase) return { icon: 'situation', route: ROUTES.flowBuilder, params: { phase } };
  if (product) {
    const route = PRODUCT_WEEK_ROUTES[product.currentWeek];
    return { icon: 'product', route, params: { productId: product.id } };
  }
  if (kind === 'dueReplies' || skillId === 'comeback') {
    return { icon: 'comeback', route: ROUTES.quickComeback, params: { startImmediately: true } };
  }
  if (skillId) return { icon: skillId, route: SKILL_ROUTES[skillId] };
  if (kind === 'reviewQueue') return { icon: 'industry', route: ROUTES.reviewQueue };
  return { icon: 'handsFree', route: ROUTES.readAloud };
}
