import { isTimeZone, localDay, type Day, type NumberMarks } from '@landlord-tenant/domain';
import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();

/** How this phone's region writes numbers, for `typedFigureField` and `writeNumber`. */
export const DEVICE_MARKS: NumberMarks = {
  decimal: locale.decimalSeparator ?? '.',
  grouping: locale.digitGroupingSeparator ?? ',',
};

export function deviceTimeZone(): string | undefined {
  const zone = getCalendars()[0].timeZone;
  return zone && isTimeZone(zone) ? zone : undefined;
}

export function today(): Day {
  return localDay(new Date());
}
