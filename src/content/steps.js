import en from './en/steps.json';
import ja from './ja/steps.json';

const STEP_CARDS = { en, ja };

export function listStepCards(language, course) {
  return STEP_CARDS[language].filter(card => card.course === course);
}
