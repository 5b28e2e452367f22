export const CURRENCY_SYMBOLS = { JPY: '¥', USD: '$', EUR: '€', GBP: '£', AUD: 'A$', CAD: 'C$' };

/** The ISO 4217 codes on offer. A currency labels amounts and never converts them. */
export const CURRENCIES = Object.keys(CURRENCY_SYMBOLS);
