import { useState, type ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import type { FieldBinding } from '../../utils/forms';
import { InputField, type InputFieldProps } from './InputField';
import { RoundButton } from './RoundButton';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  secureTextEntry,
  ...input
}: FieldBinding<Values, Output> & InputFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useField({ control, name });
  const [revealed, setRevealed] = useState(false);
  return (
    <InputField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      secureTextEntry={secureTextEntry && !revealed}
      trailing={
        secureTextEntry && (
          <RoundButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
      {...input}
    />
  );
}
