import {
  checkChangeDated,
  invalidFields,
  previewRentChange,
  proposedChangeDay,
  readField,
  readTerms,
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

export function startingRentChange(units: readonly Unit[]): TypedRentChange {
  return {
    by: units.length === 1 ? 'terms' : 'percent',
    direction: 'raise',
    value: '',
    terms: writeTerms(units[0] ?? { currency: '' }, DEVICE_MARKS),
    effective_from: proposedChangeDay(units, today()),
  };
}

function readChange({ by, direction, ...typed }: TypedRentChange): RentChange {
  if (by === 'terms') {
    const { terms, problems } = readTerms(typed.terms, DEVICE_MARKS);
    if (terms) return { terms };
    throw invalidFields(problems);
  }
  return {
    adjustment: { by, direction, value: readField('value', typed.value, by, DEVICE_MARKS) },
  };
}

/** Each unit's before and after. Throws a refusal that names the field at fault. */
export function previewTyped(units: readonly Unit[], typed: TypedRentChange): RentChangePreview[] {
  const change = readChange(typed);
  checkChangeDated(units, typed.effective_from);
  return previewRentChange(units, change, { day: typed.effective_from, today: today() });
}
