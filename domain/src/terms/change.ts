import {
  formatDay,
  formatDayRange,
  latestDay,
  plusDays,
  plusMonths,
  type Day,
  type DayRange,
} from '../calendar';
import { LIMITS } from '../limits';
import { conflict, invalid } from '../refusal';
import type { DatedTerms, TermsChanges } from '../schemas/terms';
import { firstPeriodFrom, firstRecut } from '../tenancies/periods';
import { mergeTerms, sameTerms } from './figures';
import { dayAfterLastLet, shownTerms, termsOn, type RentedUnit } from './history';

export interface TermsContext {
  today: Day;
  /** What the active tenancy has logged or invoiced. A preview, which can't know, leaves it out. */
  recorded?: readonly DayRange[];
}

/** The first day of the first period that a change from `day` prices. */
export function changeTakesHoldOn(unit: RentedUnit, day: Day): Day {
  const { tenancy, terms_history } = unit;
  return (tenancy && firstPeriodFrom({ ...tenancy, terms_history }, day)?.start) ?? day;
}

/** When a change starts unless the landlord picks a date. Null replaces the first terms. */
export function defaultChangeDay(unit: RentedUnit, today: Day): Day | null {
  const { tenancy } = unit;
  if (!tenancy) return dayAfterLastLet(unit);
  if (!tenancy.recorded_through) return tenancy.start_date;
  return changeTakesHoldOn(unit, plusDays(latestDay(today, tenancy.recorded_through), 1));
}

/** The date to propose for changing some units' rent together. Vacant units need none. */
export function proposedChangeDay(units: readonly RentedUnit[], today: Day): Day | null {
  const occupied = units.find(({ tenancy }) => tenancy);
  if (!occupied) return null;
  if (units.length === 1) return defaultChangeDay(occupied, today);
  // Tenancies share no date of their own, and this one reprices nothing that has begun.
  return plusMonths(`${today.slice(0, 8)}01`, 1);
}

/** A form shows the date of a change to a let unit, and never falls back on one unseen. */
export function checkChangeDated(units: readonly RentedUnit[], day: Day | null): void {
  if (day || !units.some(({ tenancy }) => tenancy)) return;
  throw invalid('effective_from', 'Choose the day that the new rent starts.');
}

/** When a change asked for from `day` starts, and the terms that it starts from. */
export function termsBeforeChange(
  unit: RentedUnit,
  day: Day | null | undefined,
  today: Day
): { from: Day | null; base: DatedTerms } {
  const from = day ?? defaultChangeDay(unit, today);
  const isDated = from && (day || unit.tenancy);
  return { from, base: isDated ? termsOn(unit.terms_history, from) : shownTerms(unit, today) };
}

function checkNotInEndedTenancy({ last_let_on }: RentedUnit, day: Day): void {
  if (!last_let_on || day > last_let_on) return;
  throw conflict(
    'ended_tenancy',
    `An ended tenancy ran until ${formatDay(last_let_on)} and keeps its rent. Choose a later date.`,
    'effective_from'
  );
}

function checkNoRecut(unit: RentedUnit, after: DatedTerms[], { recorded }: TermsContext): void {
  const { tenancy, terms_history } = unit;
  const recut =
    tenancy &&
    firstRecut({ ...tenancy, terms_history }, { ...tenancy, terms_history: after }, recorded ?? []);
  if (!recut) return;
  throw conflict(
    'period_recut',
    `${formatDayRange(recut)} is already logged or invoiced, so its period can’t change length. Switch from a later date.`,
    'period'
  );
}

/** The unit's history with the change in it. Earlier periods keep their terms. */
export function changeTerms(
  unit: RentedUnit,
  changes: TermsChanges & { effective_from?: Day | null },
  context: TermsContext
): DatedTerms[] {
  const history = unit.terms_history;
  const { from, base } = termsBeforeChange(unit, changes.effective_from, context.today);
  if (from) checkNotInEndedTenancy(unit, from);

  const terms = { ...mergeTerms(base, changes), effective_from: from };
  if (unit.tenancy?.recorded_through && terms.currency !== base.currency) {
    throw conflict(
      'currency_locked',
      `Rent has been logged or invoiced in ${base.currency}, so the currency stays until this tenancy ends.`,
      'currency'
    );
  }

  // An undated change to a vacant unit is for every tenancy to come, so later changes give way.
  const replacesLater = !unit.tenancy && !changes.effective_from;
  const startOf = (entry: DatedTerms): string => entry.effective_from ?? '';
  const earlier = history.filter((entry) => startOf(entry) < startOf(terms));
  const later = replacesLater ? [] : history.filter((entry) => startOf(entry) > startOf(terms));
  const previous = earlier[earlier.length - 1];
  const changed = [
    ...earlier,
    ...(previous && sameTerms(previous, terms) ? [] : [terms]),
    ...later,
  ];
  if (changed.length > LIMITS.termsInHistory) {
    throw conflict('limit', `A unit keeps at most ${LIMITS.termsInHistory} changes of rent.`);
  }
  checkNoRecut(unit, changed, context);
  return changed;
}

/** The unit's history without the change scheduled for `day`. */
export function withdrawTerms(unit: RentedUnit, day: Day, context: TermsContext): DatedTerms[] {
  const kept = unit.terms_history.filter(({ effective_from }) => effective_from !== day);
  if (day <= context.today || kept.length === unit.terms_history.length) {
    throw conflict('not_scheduled', `No change of rent is waiting for ${formatDay(day)}.`);
  }
  checkNotInEndedTenancy(unit, day);
  checkNoRecut(unit, kept, context);
  return kept;
}
