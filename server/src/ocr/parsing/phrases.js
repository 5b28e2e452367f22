import { getOverlapX } from '../boxes.js';
import { maxBy } from '../statistics.js';
import { classifyLabel, findTermRole } from './labels.js';
import {
  getGapX,
  getGapY,
  isAbove,
  isSameCell,
  joinWords,
  splitIntoCharacters,
  splitIntoRuns,
} from './layout.js';
import { LINE_ROLES, TOTAL_ROLES } from './roles.js';
import { isJapanese } from './vocabulary.js';

const MAX_LETTER_SPACING = 9;
const MAX_LABEL_LENGTH = 9;
const ITEM_ROLES = [...LINE_ROLES, ...TOTAL_ROLES, 'subtotal', 'deductionSubtotal'];

const isSingleLetter = ({ text }) => text.length === 1;

function canContinuePhrase(left, right) {
  if (!isSameCell(left, right)) return false;
  const isSpaced =
    isJapanese(left.text) && isJapanese(right.text) && [left, right].some(isSingleLetter);
  return getGapX(left, right) < (isSpaced ? MAX_LETTER_SPACING : 1);
}

function isItemTerm({ text }) {
  return text.length > 1 && ITEM_ROLES.includes(findTermRole(text));
}

/** Partitions `pieces` so that as much as possible, in as few parts as possible, is a term. */
function partitionIntoTerms(pieces, isTerm) {
  const best = [{ score: 0, parts: [] }];
  for (let end = 1; end <= pieces.length; end += 1) {
    const options = [];
    for (let start = Math.max(0, end - MAX_LABEL_LENGTH); start < end; start += 1) {
      const part = joinWords(pieces.slice(start, end));
      const partScore = isTerm(part) && !/[()]/.test(part.text) ? part.text.length ** 2 : -1;
      options.push({ score: best[start].score + partScore, parts: [...best[start].parts, part] });
    }
    best.push(maxBy(options, option => option.score));
  }
  const isQualifier = ({ text }) => /^(\(.*\)|累計額?)$/.test(text);
  return splitIntoRuns(best.at(-1).parts, (_, part) => isQualifier(part)).map(run =>
    joinWords(run),
  );
}

/** Divides a row of column labels that were read as one text. */
function splitColumnLabels(fragments) {
  const characters = fragments.flatMap(splitIntoCharacters);
  // A note in parentheses is one piece, so that no term is found inside it.
  const pieces = [...joinWords(fragments).text.matchAll(/\([^()]*\)|./gs)].map(
    ({ index, 0: text }) => joinWords(characters.slice(index, index + text.length)),
  );
  const parts = partitionIntoTerms(pieces, isItemTerm);
  return parts.filter(isItemTerm).length > 1 ? parts : null;
}

/** Divides a heading from the label beside it, which happens only between fragments. */
function splitAdjacentTerms(fragments) {
  const isTerm = ({ text }) => text.length > 1 && findTermRole(text) !== undefined;
  const parts = partitionIntoTerms(fragments, isTerm);
  return parts.every(isTerm) ? parts : null;
}

/**
 * Joins neighboring text fragments of one row into phrases. Letter-spaced Japanese has gaps as
 * wide inside a label as between labels, so the vocabulary decides where such a run divides.
 */
export function joinFragments(fragments, precedesNumber) {
  const runs = splitIntoRuns(fragments, canContinuePhrase);
  const phrases = runs.flatMap(run => {
    if (!run.some(fragment => isJapanese(fragment.text))) return [joinWords(run, ' ')];
    const isRowLabel = precedesNumber && run === runs.at(-1);
    return (
      (isRowLabel ? null : splitColumnLabels(run)) ?? splitAdjacentTerms(run) ?? [joinWords(run)]
    );
  });
  return phrases.with(-1, { ...phrases.at(-1), precedesNumber });
}

function continuesBelow(upper, lower) {
  if (!isAbove(upper, lower) || getOverlapX(upper, lower) <= 0) return false;
  if (upper.precedesNumber && lower.precedesNumber) return false;
  if (isSingleLetter(upper) && isSingleLetter(lower)) return getGapY(upper, lower) < 2.5;
  if (getGapY(upper, lower) > 0.4) return false;

  const joined = joinWords([upper, lower]);
  const hasQualifier = [upper, lower].some(({ text }) => /^(YTD|累計)$/.test(text));
  const isBrokenWord =
    isJapanese(joined.text) && !findTermRole(upper.text) && getGapY(upper, lower) < 0.15;
  const isWrapped =
    !upper.precedesNumber && !lower.precedesNumber && (hasQualifier || isBrokenWord);
  return Boolean(findTermRole(joined.text)) || (isWrapped && classifyLabel(joined) !== 'unknown');
}

/** Joins labels that wrap onto a second line, and headings that are written vertically. */
export function joinStackedPhrases(phrases) {
  const stacks = [];
  for (const phrase of phrases.toSorted((a, b) => a.top - b.top)) {
    const stack = stacks.find(candidate => continuesBelow(candidate.at(-1), phrase));
    if (stack) stack.push(phrase);
    else stacks.push([phrase]);
  }
  return stacks.map(stack => ({
    ...joinWords(stack),
    precedesNumber: stack.some(phrase => phrase.precedesNumber),
  }));
}
