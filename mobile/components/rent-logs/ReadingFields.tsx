import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { FieldRow, IN_ROW } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';

interface Props<Values extends TypedReadings, Output> {
  control: Control<Values, unknown, Output>;
  meterName?: string | null;
}

type TypedReadings = Record<'prev_reading' | 'curr_reading', string>;

export function ReadingFields<Values extends TypedReadings, Output>({
  control,
  meterName,
}: Props<Values, Output>): ReactElement {
  const reading = { control, kind: 'reading', required: true, className: IN_ROW } as const;
  return (
    <FieldRow>
      <NumberField
        {...reading}
        name={'prev_reading' as FieldPath<Values>}
        label="Previous reading"
      />
      <NumberField
        {...reading}
        name={'curr_reading' as FieldPath<Values>}
        label="Current reading"
        hint={meterName ?? undefined}
      />
    </FieldRow>
  );
}
