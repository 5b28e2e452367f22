import { getOverlapX, isSameRow } from '../boxes.js';
import { listLeftOf } from './layout.js';
import { LINE_ROLES, TOTAL_ROLES, UNCLASSIFIED_ROLES } from './roles.js';

const NOTE_ROLES = [...UNCLASSIFIED_ROLES, 'information', 'subtotal'];

/**
 * Removes the notes that stand between a line's label and its amount, such as "5% of sales". A
 * phrase in a column of labels is kept: the line to its left may just have no amount.
 */
export function removeNotes(phrases, numbers) {
  const labels = phrases.filter(phrase => [...LINE_ROLES, ...TOTAL_ROLES].includes(phrase.role));
  const amounts = numbers.filter(number => number.amount);
  const boundaries = [...amounts, ...phrases.filter(phrase => !NOTE_ROLES.includes(phrase.role))];
  const isNote = phrase =>
    NOTE_ROLES.includes(phrase.role) &&
    LINE_ROLES.includes(listLeftOf(phrase, boundaries)[0]?.role) &&
    amounts.some(amount => amount.left > phrase.left && isSameRow(amount, phrase)) &&
    !labels.some(label => getOverlapX(label, phrase) > 0);
  return phrases.filter(phrase => !isNote(phrase));
}
