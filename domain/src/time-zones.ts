import type { Day } from './calendar';

// A formatter takes far longer to make than to use.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    // Swedish writes a moment as ISO 8601 does: 2027-07-01 09:00.
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  formatters.set(key, formatter);
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

/** What a wall clock and calendar show in an IANA time zone at an instant. */
export function wallClock(instant: Date, timeZone: string): { day: Day; hour: number } {
  const text = formatterFor(timeZone).format(instant);
  return { day: text.slice(0, 10), hour: Number(text.slice(11, 13)) };
}
