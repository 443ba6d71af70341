import { PART_TYPES, sharesFloorWithParts, type Unit } from '@landlord-tenant/domain';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import { AppText } from '../common/AppText';
import { SectionHeading } from '../common/SectionHeading';
import { TextField } from '../common/TextField';
import { FloorField } from '../floors/FloorField';
import { TermsFields } from '../terms/TermsFields';
import { WorkedExample } from '../terms/WorkedExample';
import type { TypedUnit } from './unitForm';
import { UnitTypePicker } from './UnitTypePicker';

interface Props {
  floors: string[];
  /** What the unit is a part of. */
  whole?: Unit;
  /** Goes between the heading of the rent terms and their fields. */
  children?: ReactNode;
}

/** The fields that a new unit and an edited one share. */
export function UnitFields({ floors, whole, children }: Props): ReactElement {
  const { control } = useFormContext<TypedUnit>();
  const { field: type, fieldState } = useField({ control, name: 'type' });
  return (
    <>
      <TextField
        control={control}
        name="label"
        label="Label"
        required
        placeholder="Flat 2A"
        autoCorrect={false}
      />
      <UnitTypePicker
        value={type.value}
        onChange={type.onChange}
        types={whole && PART_TYPES[whole.type]}
      />
      {fieldState.error && (
        <AppText role="alert" variant="detail" tone="danger">
          {fieldState.error.message}
        </AppText>
      )}
      {whole && sharesFloorWithParts(whole) ? (
        <AppText variant="detail" tone="muted">
          It is part of {whole.label}, and stays on its floor.
        </AppText>
      ) : (
        <FloorField floors={floors} />
      )}
      <SectionHeading title="Rent terms" />
      {children}
      <TermsFields name="terms" />
      <WorkedExample name="terms" />
    </>
  );
}
