import { readFileSync } from 'node:fs';

export const vocabulary = JSON.parse(readFileSync(new URL('./vocabulary.json', import.meta.url)));

// In each pair, the first character is folded into the second because they print alike.
const LOOKALIKES = new Map(
  'li 1i 0o 一ー 力カ 口ロ 二ニ 工エ 夕タ 八ハ 卜ト 積績 問間 験険 検険 へヘ りリ ソン ツシ ッシ ァア ィイ ゥウ ェエ ォオ ャヤ ュユ ョヨ'
    .split(' ')
    .map(pair => [...pair]),
);

// The last stroke of a kanji such as 引 is sometimes also read as a letter.
const STRAY_STROKE = /(?<=\p{sc=Han})[il1](?=\p{sc=Han})/gu;

/** Reduces a label to what survives recognition: no case, spaces, punctuation or voicing marks. */
export function normalizeLabel(text) {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=\p{sc=Katakana}\p{M}?)-/gu, 'ー')
    .replace(/[^\p{L}\p{N}〓]/gu, '')
    .replace(STRAY_STROKE, '');
  return Array.from(letters, letter => LOOKALIKES.get(letter) ?? letter).join('');
}

/**
 * Returns a predicate for text that contains one of `keywords`. A keyword may begin with ^ or end
 * with $ to match only at the start or the end of the text.
 */
export function createKeywordMatcher(keywords) {
  const alternatives = keywords.map(keyword => keyword.replace(/[^^$]+/, normalizeLabel));
  const pattern = new RegExp(alternatives.join('|'), 'u');
  return text => pattern.test(normalizeLabel(text));
}

export function isJapanese(text) {
  return /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー〓]/u.test(text);
}
