import { ROUTES } from '../../components/routes';
import { TimerBanner } from './components/TimerBanner';
import { BookScreen } from './screens/BookScreen';
import { BookTimerScreen } from './screens/BookTimerScreen';
import { IndustriesScreen } from './screens/IndustriesScreen';
import { IndustryScreen } from './screens/IndustryScreen';
import { QuizScreen } from './screens/QuizScreen';
import { ReviewQueueScreen } from './screens/ReviewQueueScreen';

export const industryFeature = {
  screens: {
    [ROUTES.industries]: IndustriesScreen,
    [ROUTES.industry]: IndustryScreen,
    [ROUTES.book]: BookScreen,
    [ROUTES.bookTimer]: BookTimerScreen,
    [ROUTES.quiz]: QuizScreen,
    [ROUTES.reviewQueue]: ReviewQueueScreen,
  },
  banners: [TimerBanner],
};
