import {
  defaultChangeDay,
  plusMonths,
  previewRentChange,
  readNumber,
  readTerms,
  Refusal,
  invalid,
  writeTerms,
  type Day,
  type RentAdjustment,
  type RentChange,
  type RentChangePreview,
  type TypedTerms,
  type Unit,
} from '@landlord-tenant/domain';
import { DEVICE_MARKS, today } from '../../utils/device';

/** A change of rent as its sheet holds it. */
export interface TypedRentChange {
  by: RentAdjustment['by'] | 'terms';
  direction: RentAdjustment['direction'];
  value: string;
  terms: TypedTerms;
  effective_from: Day | null;
}

function startingDay(units: readonly Unit[]): Day | null {
  const occupied = units.find(({ tenancy }) => tenancy);
  if (!occupied) return null;
  if (units.length === 1) return defaultChangeDay(occupied, today());
  // Tenancies share no date of their own, and this one reprices nothing that has begun.
  return plusMonths(`${today().slice(0, 8)}01`, 1);
}

export function startingRentChange(units: readonly Unit[]): TypedRentChange {
  return {
    by: units.length === 1 ? 'terms' : 'percent',
    direction: 'raise',
    value: '',
    terms: writeTerms(units[0] ?? { currency: '' }, DEVICE_MARKS),
    effective_from: startingDay(units),
  };
}

function readChange({ by, direction, ...typed }: TypedRentChange): RentChange {
  if (by === 'terms') {
    const { terms, problems } = readTerms(typed.terms, DEVICE_MARKS);
    if (terms) return { terms };
    throw new Refusal('invalid', 'invalid', 'Complete the new terms.', problems);
  }
  const { value, problem } = readNumber(typed.value, by, DEVICE_MARKS);
  if (value === undefined) throw invalid('value', problem);
  return { adjustment: { by, direction, value } };
}

/** Each unit's before and after. Throws a refusal that names the field at fault. */
export function previewTyped(units: readonly Unit[], typed: TypedRentChange): RentChangePreview[] {
  const change = readChange(typed);
  if (!typed.effective_from && units.some(({ tenancy }) => tenancy)) {
    throw invalid('effective_from', 'Choose the day that the new rent starts.');
  }
  return previewRentChange(units, change, { day: typed.effective_from, today: today() });
}
