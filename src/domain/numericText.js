// NFKC would turn "10²" into "102", so superscripts, fractions and circled digits are left out.
const FOLDABLE_TEXT = /\P{No}+/gu;

/** Folds width and case, and reduces each run of white space to one inner space. */
export function normalizeNumericText(text) {
  return text
    .replace(FOLDABLE_TEXT, run => run.normalize('NFKC'))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
