import type { Day } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import type { FieldBinding } from '../../utils/forms';
import { DayInput } from './DayInput';
import type { FieldLook } from './FieldFrame';

interface Props extends FieldLook {
  min?: Day;
  max?: Day;
}

/** The form holds a calendar day or null. A field that is not `required` can be cleared. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...look
}: FieldBinding<Values, Output> & Props): ReactElement {
  const { field, fieldState } = useField({ control, name });
  return (
    <DayInput
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...look}
    />
  );
}
