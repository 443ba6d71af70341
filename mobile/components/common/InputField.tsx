import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { BareInput } from './BareInput';
import { FieldFrame, inputBox, type FieldLook } from './FieldFrame';

export interface InputFieldProps extends FieldLook, ComponentProps<typeof BareInput> {
  error?: string;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
}

/** A labelled input that is not tied to a form. */
export function InputField({
  label,
  required,
  hint,
  error,
  className,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...input
}: InputFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, required, hint, error, className }}>
      <View className={inputBox({ focused, invalid: Boolean(error) })}>
        {prefix ? <AppText tone="muted">{prefix}</AppText> : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={input.multiline ? 'h-24' : ''}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? <AppText tone="muted">{suffix}</AppText> : null}
        {trailing && <View className="-mr-3">{trailing}</View>}
      </View>
    </FieldFrame>
  );
}
