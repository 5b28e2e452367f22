import { getOverlapX } from '../boxes.js';
import { maxBy } from '../statistics.js';
import { classifyLabel, findTermRole } from './labels.js';
import { getGapX, getGapY, isAbove, isSameCell, joinWords, splitIntoRuns } from './layout.js';
import { isJapanese } from './vocabulary.js';

const MAX_LETTER_SPACING = 9;
const MAX_LABEL_LENGTH = 9;

const isSingleLetter = ({ text }) => text.length === 1;

function canContinuePhrase(left, right) {
  if (!isSameCell(left, right)) return false;
  const isSpaced =
    isJapanese(left.text) && isJapanese(right.text) && [left, right].some(isSingleLetter);
  return getGapX(left, right) < (isSpaced ? MAX_LETTER_SPACING : 1);
}

/** Partitions fragments so that as much as possible, in as few parts as possible, is a term. */
function partitionIntoTerms(fragments) {
  const best = [{ score: 0, parts: [] }];
  for (let end = 1; end <= fragments.length; end += 1) {
    const options = [];
    for (let start = Math.max(0, end - MAX_LABEL_LENGTH); start < end; start += 1) {
      const part = joinWords(fragments.slice(start, end));
      const partScore =
        part.text.length > 1 && findTermRole(part.text) ? part.text.length ** 2 : -1;
      options.push({ score: best[start].score + partScore, parts: [...best[start].parts, part] });
    }
    best.push(maxBy(options, option => option.score));
  }
  return best.at(-1).parts;
}

/**
 * Joins neighboring text fragments of one row into phrases. Letter-spaced Japanese has gaps as
 * wide inside a label as between labels, so the vocabulary decides where such a run divides.
 */
export function joinFragments(fragments) {
  return splitIntoRuns(fragments, canContinuePhrase).flatMap(run => {
    if (!run.some(fragment => isJapanese(fragment.text))) return [joinWords(run, ' ')];
    const whole = joinWords(run);
    const parts = partitionIntoTerms(run);
    const isSeveralLabels =
      whole.text.length > MAX_LABEL_LENGTH || parts.every(part => findTermRole(part.text));
    return isSeveralLabels && !whole.text.includes('(') ? parts : [whole];
  });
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
