import {
  dayField,
  placementSchema,
  typedTermsField,
  writeTerms,
  type RentTerms,
  type Unit,
} from '@landlord-tenant/domain';
import * as z from 'zod';
import { DEVICE_MARKS } from '../../utils/device';

export const unitFormSchema = placementSchema.omit({ parent_unit_id: true }).extend({
  terms: typedTermsField(DEVICE_MARKS),
  effective_from: dayField.nullable(),
});

export type TypedUnit = z.input<typeof unitFormSchema>;
export type ReadUnit = z.output<typeof unitFormSchema>;

export function writeUnit(
  unit: Pick<Unit, 'label' | 'type' | 'floor_label' | 'currency'> & Partial<RentTerms>
): TypedUnit {
  return {
    label: unit.label,
    type: unit.type,
    floor_label: unit.floor_label ?? '',
    terms: writeTerms(unit, DEVICE_MARKS),
    effective_from: null,
  };
}
