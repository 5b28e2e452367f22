/** Maximum lengths in trimmed code points. */
export const TEXT_LIMITS = { title: 120, line: 500, note: 2000 };

const JAPANESE_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uff66-\uff9f]/g;
const LATIN_WORD = /[a-z]+/gi;
const KATAKANA_LETTER = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

/** Returns the speech language of `text`: 'ja' unless Latin words outnumber kana and kanji. */
export function detectLanguage(text) {
  const japaneseCount = text.match(JAPANESE_CHARACTER)?.length ?? 0;
  const latinWordCount = text.match(LATIN_WORD)?.length ?? 0;
  return japaneseCount > 0 && japaneseCount >= latinWordCount ? 'ja' : 'en';
}

/** Folds width, case and kana type, so that a query matches however it was typed. */
export function normalizeForSearch(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(KATAKANA_LETTER, letter =>
      String.fromCharCode(letter.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}
