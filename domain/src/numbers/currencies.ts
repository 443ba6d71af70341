import iso4217 from 'currency-codes';
import symbolOf from 'currency-symbol-map';

export interface Currency {
  code: string;
  name: string;
  countries: string[];
}

// The X codes without a country of their own are metals, bond units and test values.
const NOT_MONEY = /^X(?!AF|CD|CG|OF|PF)/;

export const CURRENCIES: readonly Currency[] = iso4217.data
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, countries }) => ({ code, name: currency, countries }));

const CODES = new Set(CURRENCIES.map(({ code }) => code));

export function isCurrency(code: string): boolean {
  return CODES.has(code);
}

export function currencySymbol(code: string): string {
  const symbol = symbolOf(code) ?? code;
  if (symbol === '₨') return 'Rs';
  // A right-to-left symbol would reorder the digits and words around it.
  return /[\u0600-\u06ff\ufb50-\ufdff]/.test(symbol) ? code : symbol;
}
