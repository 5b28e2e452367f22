import { findCommonSubsequence } from './commonSubsequence';

/** Limits the scored part of a recital, so that typing many guesses cannot raise the score. */
const MAX_RECITAL_LENGTH_RATIO = 1.5;

// The group captures a number ("1,200.5") or a word ("don't", "B2B"). Any other letter is a token
// by itself. The common kana and kanji come first, to skip the much larger Unicode classes.
const TOKEN =
  /[ぁ-ゖァ-ヺ\u4e00-\u9fff]|(\d+(?:,\d{3})*(?:\.\d+)?|[\p{Lu}\p{Ll}](?:['‘’]?[\p{Lu}\p{Ll}\d])*)|[\p{L}\p{N}]/gu;
const INNER_PUNCTUATION = /[,'‘’]/g;

/** Returns the `{ value, start, end }` tokens of NFKC-normalised text. */
function tokenize(normalizedText) {
  return Array.from(normalizedText.matchAll(TOKEN), match => ({
    value: match[1]?.toLowerCase().replace(INNER_PUNCTUATION, '') ?? match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function hasTokens(text) {
  return text.normalize('NFKC').search(TOKEN) !== -1;
}

/** Splits `text` into `{ text, isMissed }` spans. Consecutive missed tokens form one span. */
function splitIntoSpans(text, tokens, matchedIndexes) {
  const matchedIndexSet = new Set(matchedIndexes);
  const isMissedAt = index => index in tokens && !matchedIndexSet.has(index);
  const spans = [];
  let offset = 0;

  function closeSpan(end, isMissed) {
    if (end > offset) spans.push({ text: text.slice(offset, end), isMissed });
    offset = end;
  }

  tokens.forEach((token, index) => {
    if (!isMissedAt(index)) return;
    if (!isMissedAt(index - 1)) closeSpan(token.start, false);
    if (!isMissedAt(index + 1)) closeSpan(token.end, true);
  });
  closeSpan(text.length, false);
  return spans;
}

/**
 * Scores `recital` by the share of the summary's tokens that it repeats in order, from 0 to 1.
 * `spans` is the normalised summary, split where it was missed.
 */
export function scoreRecital(summary, recital) {
  const referenceText = summary.normalize('NFKC');
  const referenceTokens = tokenize(referenceText);
  const tokenCount = referenceTokens.length;
  const maxTokenCount = Math.ceil(tokenCount * MAX_RECITAL_LENGTH_RATIO);
  const recitedTokens = tokenize(recital.normalize('NFKC')).slice(0, maxTokenCount);
  const matchedIndexes = findCommonSubsequence(
    referenceTokens.map(token => token.value),
    recitedTokens.map(token => token.value),
  );
  return {
    score: tokenCount === 0 ? 0 : matchedIndexes.length / tokenCount,
    matchedCount: matchedIndexes.length,
    tokenCount,
    spans: splitIntoSpans(referenceText, referenceTokens, matchedIndexes),
  };
}
