import { ROUTES } from '../../components/routes';
import { PastReviewsScreen } from './screens/PastReviewsScreen';
import { WeeklyReviewScreen } from './screens/WeeklyReviewScreen';

export const reviewFeature = {
  screens: { [ROUTES.weeklyReview]: WeeklyReviewScreen, [ROUTES.pastReviews]: PastReviewsScreen },
};
