import {
  overlaps,
  plusDays,
  plusMonths,
  wholeMonthsBetween,
  type Day,
  type DayRange,
} from '../calendar';
import type { Tenancy } from '../schemas/tenancies';
import type { DatedTerms, TermsHistory } from '../schemas/terms';
import { termsOn } from '../terms/history';

/** All that a tenancy's periods depend on. A `TenancyDetail` is one. */
export interface Schedule extends Pick<Tenancy, 'start_date' | 'billing_start' | 'ended_at'> {
  terms_history: TermsHistory;
}

export interface BillingPeriod extends DayRange {
  /** The terms in force on its first day, which price all of it. */
  terms: DatedTerms;
}

export const MONTHS_IN = { monthly: 1, quarterly: 3 } as const;

export function anchorOf(tenancy: Pick<Tenancy, 'start_date' | 'billing_start'>): Day {
  return tenancy.billing_start ?? tenancy.start_date;
}

/** How many months after the anchor the period holding `day` starts. */
function monthsToPeriod(anchor: Day, history: TermsHistory, day: Day): number {
  const target = wholeMonthsBetween(anchor, day);
  let months = 0;
  for (const [index, { period }] of history.entries()) {
    const nextChange = history[index + 1]?.effective_from;
    const lastUnderThese = nextChange
      ? wholeMonthsBetween(anchor, plusDays(nextChange, -1))
      : Infinity;
    for (; months <= lastUnderThese; months += MONTHS_IN[period]) {
      if (months + MONTHS_IN[period] > target) return months;
    }
  }
  return months;
}

/** The period that holds a day, or null before billing starts and after the tenancy's end. */
export function periodOn(schedule: Schedule, day: Day): BillingPeriod | null {
  const { terms_history, ended_at } = schedule;
  const anchor = anchorOf(schedule);
  if (day < anchor || (ended_at && day > ended_at)) return null;
  // Both ends are counted from the anchor, so that a short month doesn't shift later periods.
  const months = monthsToPeriod(anchor, terms_history, day);
  const start = plusMonths(anchor, months);
  const terms = termsOn(terms_history, start);
  const end = plusDays(plusMonths(anchor, months + MONTHS_IN[terms.period]), -1);
  return { start, end: ended_at && ended_at < end ? ended_at : end, terms };
}

export function periodAfter(schedule: Schedule, period: DayRange): BillingPeriod | null {
  return periodOn(schedule, plusDays(period.end, 1));
}

/** The first period that starts on or after a day. */
export function firstPeriodFrom(schedule: Schedule, day: Day): BillingPeriod | null {
  if (day <= anchorOf(schedule)) return periodOn(schedule, anchorOf(schedule));
  const period = periodOn(schedule, day);
  return period && period.start < day ? periodAfter(schedule, period) : period;
}

/** Every period that shares a day with the range, in order. */
export function periodsIn(schedule: Schedule, range: DayRange): BillingPeriod[] {
  const periods: BillingPeriod[] = [];
  let period = periodOn(schedule, range.start) ?? firstPeriodFrom(schedule, range.start);
  while (period && overlaps(period, range)) {
    periods.push(period);
    period = periodAfter(schedule, period);
  }
  return periods;
}

/** The first logged or invoiced range whose periods would start or end on other days. */
export function firstRecut(
  before: Schedule,
  after: Schedule,
  recorded: readonly DayRange[]
): DayRange | undefined {
  const cuts = (schedule: Schedule, range: DayRange): string =>
    periodsIn(schedule, range)
      .map(({ start, end }) => `${start}/${end}`)
      .join();
  return recorded.find((range) => cuts(before, range) !== cuts(after, range));
}
