import {
  currencySymbol,
  formatFigure,
  readNumber,
  writeNumber,
  type FigureKind,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { DEVICE_MARKS } from '../../utils/device';
import type { FieldBinding } from '../../utils/forms';
import type { InputFieldProps } from './InputField';
import { TextField } from './TextField';

interface Props extends InputFieldProps {
  kind?: FigureKind;
  /** Shows its symbol, and groups what was read as its users do. */
  currency?: string;
}

/** The form holds the text as typed; read it with `typedFigureField(kind, DEVICE_MARKS)`. */
export function NumberField<Values extends FieldValues, Output>({
  kind = 'amount',
  currency,
  hint,
  ...field
}: FieldBinding<Values, Output> & Props): ReactElement {
  const typed: string = useWatch({ control: field.control, name: field.name }) ?? '';
  const { value } = readNumber(typed, kind, DEVICE_MARKS);
  const interpreted = value !== undefined && typed !== writeNumber(value, DEVICE_MARKS);
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      prefix={currency && currencySymbol(currency)}
      hint={interpreted ? `Read as ${formatFigure(value, currency)}` : hint}
      {...field}
    />
  );
}
