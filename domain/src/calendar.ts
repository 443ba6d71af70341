import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings, and no time zone touches them. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

// prettier-ignore
const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October',
  'November', 'December',
];

const toDay = (utc: Date): Day => utc.toISOString().slice(0, 10);
const yearOf = (day: Day): number => Number(day.slice(0, 4));
const monthOf = (day: Day): number => Number(day.slice(5, 7));
const dateOf = (day: Day): number => Number(day.slice(8, 10));

export function plusDays(day: Day, days: number): Day {
  return toDay(addDays(new UTCDateMini(day), days));
}

/** A day that the month lacks falls on its last day. */
export function plusMonths(day: Day, months: number): Day {
  return toDay(addMonths(new UTCDateMini(day), months));
}

function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** The most months that can be added to `from` without passing `to`. */
export function wholeMonthsBetween(from: Day, to: Day): number {
  const months = (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from);
  return dateOf(from) > dateOf(to) && plusMonths(from, months) > to ? months - 1 : months;
}

export function dayCount({ start, end }: DayRange): number {
  return daysBetween(start, end) + 1;
}

export function overlaps(a: DayRange, b: DayRange): boolean {
  return a.start <= b.end && b.start <= a.end;
}

export function latestDay(day: Day, ...others: (Day | null | undefined)[]): Day {
  return others.reduce<Day>((latest, other) => (other && other > latest ? other : latest), day);
}

/** The day that the device's own calendar shows at an instant. */
export function localDay(instant: Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** An instant of a day on the device's clock, for date pickers and local alarms. */
export function localInstant(day: Day, hour = 12): Date {
  return new Date(yearOf(day), monthOf(day) - 1, dateOf(day), hour);
}

export function monthName(day: Day): string {
  return MONTH_NAMES[monthOf(day) - 1] ?? '';
}

/** "6 Jul". */
function formatDayAndMonth(day: Day): string {
  return `${dateOf(day)} ${monthName(day).slice(0, 3)}`;
}

/** "6 Jul 2027". */
export function formatDay(day: Day): string {
  return `${formatDayAndMonth(day)} ${yearOf(day)}`;
}

/** "1–31 Dec 2026", "6 Jul–5 Aug 2027", "6 Dec 2026–5 Jan 2027". */
export function formatDayRange({ start, end }: DayRange): string {
  if (start === end) return formatDay(start);
  if (yearOf(start) !== yearOf(end)) return `${formatDay(start)}–${formatDay(end)}`;
  const first = monthOf(start) === monthOf(end) ? dateOf(start) : formatDayAndMonth(start);
  return `${first}–${formatDay(end)}`;
}

/** "July 2027 · 6 Jul–5 Aug". */
export function periodName({ start, end }: DayRange): string {
  return `${monthName(start)} ${yearOf(start)} · ${formatDayAndMonth(start)}–${formatDayAndMonth(end)}`;
}
