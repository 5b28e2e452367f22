export const LANGUAGE_TAGS = { en: 'en-US', ja: 'ja-JP' };

/** Pitch multipliers. A device may have one voice per language, so pitch separates the speakers. */
export const SPEAKER_PITCHES = { customer: 0.8, rep: 1.15 };
