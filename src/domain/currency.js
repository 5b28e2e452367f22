/** The ISO 4217 codes on offer. A currency labels amounts and never converts them. */
export const CURRENCIES = ['JPY', 'USD', 'EUR', 'GBP', 'AUD', 'CAD'];
