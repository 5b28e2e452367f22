import { NUMBER_PATTERN, parseAmount } from './amounts.js';
import { findDates, maskSpan } from './dates.js';
import { classifyLabel, findTermRole } from './labels.js';
import { joinWords, splitIntoCharacters, splitIntoRuns } from './layout.js';
import { removeNotes } from './notes.js';
import { joinFragments, joinStackedPhrases } from './phrases.js';

// A note such as "(5% of sales)" belongs to the label before it.
const LABEL_NOTE = /(?<=\p{L} ?)\([^()]*[^\d\s(),.¥$£円-][^()]*\)/gu;

// So does a small number, as in 残業手当2 or "Overtime x1.5".
const LABEL_NUMBER = /(?<=\p{L} ?)[1-9]\d?(?:\.\d)?(?![\d.,:円])[%x]?/gu;

/** Lists the characters of a segment's text, including the spaces that join its words. */
function listCharacters(segment) {
  return segment.words.flatMap(word => {
    const characters = splitIntoCharacters({ ...word, group: word });
    return [...characters, { ...characters.at(-1), text: ' ' }];
  });
}

/** Cuts a segment into dates, numbers and the fragments of text between them. */
function splitSegment(segment) {
  const characters = listCharacters(segment);
  let unclaimed = segment.text;
  function claimSpan(start, end, kind) {
    const group = { kind };
    characters.slice(start, end).forEach(character => Object.assign(character, { group }));
    unclaimed = maskSpan(unclaimed, start, end);
  }
  function claimMatches(pattern, kind) {
    for (const { index, 0: match } of unclaimed.matchAll(pattern)) {
      claimSpan(index, index + match.length, kind);
    }
  }
  claimMatches(LABEL_NOTE, 'text');
  findDates(unclaimed)
    .filter(date => !date.couldBeAmount)
    .forEach(({ start, end }) => claimSpan(start, end, 'date'));
  claimMatches(LABEL_NUMBER, 'text');
  claimMatches(NUMBER_PATTERN, 'number');

  return splitIntoRuns(characters, (a, b) => a.group === b.group).map(run => {
    const piece = joinWords(run);
    return { ...piece, text: piece.text.trim(), kind: run[0].group.kind ?? 'text' };
  });
}

function isSignificant(piece, index, pieces) {
  if (piece.kind !== 'text') return piece.kind === 'number';
  const isUnit = pieces[index - 1]?.kind === 'number' && findTermRole(piece.text) === 'unit';
  return /[\p{L}〓]/u.test(piece.text) && !isUnit;
}

/**
 * Turns rows of segments into `phrases`, each with its vocabulary `role`, and `numbers`, each with
 * its `amount`, which is null when the number is not money.
 */
export function tokenizeRows(rows) {
  const numbers = [];
  const phrases = [];
  for (const row of rows) {
    const pieces = row.flatMap(splitSegment).filter(isSignificant);
    const runs = splitIntoRuns(pieces, (a, b) => a.kind === b.kind);
    for (const run of runs) {
      if (run[0].kind === 'number') {
        numbers.push(...run.map(piece => ({ ...piece, amount: parseAmount(piece.text) })));
      } else {
        phrases.push(...joinFragments(run, run !== runs.at(-1)));
      }
    }
  }
  const classified = joinStackedPhrases(phrases)
    .map(phrase => ({ ...phrase, role: classifyLabel(phrase) }))
    .filter(phrase => phrase.role !== 'unit');
  return { numbers, phrases: removeNotes(classified, numbers) };
}
