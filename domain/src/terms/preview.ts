import type { Day } from '../calendar';
import { attempt, invalid, Refusal } from '../refusal';
import type { RentTerms, TermsHistory } from '../schemas/terms';
import type { Unit, UnitEdit } from '../schemas/units';
import { adjustRent, type RentAdjustment } from './adjust';
import { changeTakesHoldOn, changeTerms, termsBeforeChange } from './change';
import { pickTerms } from './figures';
import { nextChangeDay } from './history';

export type RentChange = { adjustment: RentAdjustment } | { terms: RentTerms };

/** One unit's before and after, with the edit that brings it about. */
export interface RentChangePreview {
  unit: Unit;
  before: RentTerms;
  after: RentTerms;
  /** The first day of the first period with the new rent. Null for every tenancy to come. */
  takesHoldOn: Day | null;
  /** When a change that the unit already has takes over again. */
  overtakenOn: Day | null;
  edit: UnitEdit;
  /** The unit's terms once the edit is saved. */
  history: TermsHistory;
}

function previewOne(
  unit: Unit,
  change: RentChange,
  day: Day | null,
  today: Day
): RentChangePreview {
  const { from, base: before } = termsBeforeChange(unit, day, today);
  const after = 'terms' in change ? change.terms : adjustRent(before, change.adjustment);
  // A vacant unit's default date stays unsaid, which is what lets it replace later changes.
  const effective_from = unit.tenancy ? from : day;
  const edit = { id: unit.id, version: unit.version, ...pickTerms(after), effective_from };
  const history = changeTerms(unit, edit, { today });
  return {
    unit,
    before,
    after,
    takesHoldOn: effective_from && changeTakesHoldOn(unit, effective_from),
    overtakenOn: nextChangeDay(history, from),
    edit,
    history,
  };
}

/** A null day leaves each unit its default date. A refusal names the unit that caused it. */
export function previewRentChange(
  units: readonly Unit[],
  change: RentChange,
  { day, today }: { day: Day | null; today: Day }
): RentChangePreview[] {
  const previews = units.map((unit) => {
    const preview = attempt(() => previewOne(unit, change, day, today));
    if (!(preview instanceof Refusal)) return preview;
    if (units.length === 1) throw preview;
    const message = `${unit.label}: ${preview.message}`;
    const [field = 'value'] = Object.keys(preview.fields ?? {});
    throw new Refusal(preview.kind, preview.code, message, { [field]: message });
  });
  const currencies = new Set(previews.map(({ before }) => before.currency));
  if ('adjustment' in change && change.adjustment.by === 'amount' && currencies.size > 1) {
    throw invalid(
      'value',
      `These units are in ${[...currencies].join(' and ')}. Use a percentage, or one currency at a time.`
    );
  }
  return previews;
}

const historyKey = (unitId: string, history: TermsHistory): string =>
  JSON.stringify([unitId, history.map((terms) => [terms.effective_from, pickTerms(terms)])]);

/**
 * The units, with the earlier terms of any that show the outcome of a try. A try whose reply was
 * lost may have been saved, and the next must not raise the rent on top of it.
 */
export function beforeTries(units: readonly Unit[], tries: readonly RentChangePreview[]): Unit[] {
  const origins = new Map(tries.map(({ unit, history }) => [historyKey(unit.id, history), unit]));
  return units.map((unit) => {
    const origin = origins.get(historyKey(unit.id, unit.terms_history));
    return origin ? { ...unit, ...pickTerms(origin), terms_history: origin.terms_history } : unit;
  });
}
