import en from './en/mindset.json';
import ja from './ja/mindset.json';

const PILLARS = { en, ja };

export function listMindsetPillars(language) {
  return PILLARS[language];
}
