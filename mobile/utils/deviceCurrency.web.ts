import currencyOfRegion from 'country-to-currency';

/** A browser names no currency, so it is that of its language's region. */
export function deviceCurrency(): string | undefined {
  const currencies: Record<string, string> = currencyOfRegion;
  return currencies[new Intl.Locale(navigator.language).maximize().region ?? ''];
}
