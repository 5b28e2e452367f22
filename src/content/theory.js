import en from './en/theory.json';
import ja from './ja/theory.json';

const THEORY_PAGES = { en, ja };

/** Returns `{ salesSkill, salesOs }`. The layers of `salesOs` run from the lowest to the highest. */
export function getTheoryPages(language) {
  return THEORY_PAGES[language];
}
