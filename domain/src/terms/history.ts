import { latestDay, plusDays, type Day } from '../calendar';
import type { Tenancy } from '../schemas/tenancies';
import type { DatedTerms, TermsHistory } from '../schemas/terms';
import type { Unit } from '../schemas/units';
import { pickTerms } from './figures';

/** What of a unit decides its terms. */
export type RentedUnit = Pick<Unit, 'terms_history' | 'tenancy' | 'last_let_on'>;

export function termsOn(history: TermsHistory, day: Day): DatedTerms {
  return history.reduce((inForce, terms) =>
    (terms.effective_from ?? '') <= day ? terms : inForce
  );
}

/** The day of the first change after another day, or after the first terms. */
export function nextChangeDay(history: TermsHistory, after: Day | null): Day | null {
  return (
    history.find((terms) => (terms.effective_from ?? '') > (after ?? ''))?.effective_from ?? null
  );
}

/** The first day that no ended tenancy of the unit covers, or null if it has had none. */
export function dayAfterLastLet({ last_let_on }: Pick<Unit, 'last_let_on'>): Day | null {
  return last_let_on && plusDays(last_let_on, 1);
}

/** The terms in force today, or on the first day of a tenancy that can only begin later. */
export function shownTerms(unit: RentedUnit, today: Day): DatedTerms {
  const [first, second] = unit.terms_history;
  if (first && !second) return first;
  const opensOn = unit.tenancy?.start_date ?? dayAfterLastLet(unit);
  return termsOn(unit.terms_history, latestDay(today, opensOn));
}

/** Adds the fields that follow from a unit's history and its tenancy. */
export function presentUnit<Stored extends RentedUnit>(
  unit: Stored,
  today: Day
): Stored & Omit<DatedTerms, 'effective_from'> & Pick<Unit, 'status'> {
  const status: Unit['status'] = unit.tenancy ? 'occupied' : 'vacant';
  // Not a spread, which took a fifth of the time to read a property.
  return Object.assign({}, unit, pickTerms(shownTerms(unit, today)), { status });
}

export interface TermsSpan {
  terms: DatedTerms;
  /** The last day in force, or null for the latest terms. */
  until: Day | null;
  when: 'past' | 'present' | 'scheduled';
}

export function termsTimeline(unit: RentedUnit, today: Day): TermsSpan[] {
  const present = unit.terms_history.indexOf(shownTerms(unit, today));
  return unit.terms_history.map((terms, index) => {
    const next = unit.terms_history[index + 1]?.effective_from;
    const when = index < present ? 'past' : index === present ? 'present' : 'scheduled';
    return { terms, until: next ? plusDays(next, -1) : null, when };
  });
}

/** The part of a unit's history that one tenancy may see: nothing of earlier or later ones. */
export function termsOfTenancy(
  history: TermsHistory,
  { start_date, ended_at }: Pick<Tenancy, 'start_date' | 'ended_at'>
): DatedTerms[] {
  const during = history.filter(
    ({ effective_from: from }) => from && from > start_date && (!ended_at || from <= ended_at)
  );
  return [{ ...termsOn(history, start_date), effective_from: null }, ...during];
}
