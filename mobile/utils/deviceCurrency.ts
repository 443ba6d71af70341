import { getLocales } from 'expo-localization';

export function deviceCurrency(): string | undefined {
  return getLocales()[0].currencyCode ?? undefined;
}
