import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

/** The app's text input without a frame. The frame around it shows the focus. */
export function BareInput({
  className = '',
  ...props
}: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  return (
    <TextInput
      placeholderTextColor={usePalette().muted}
      className={`min-h-11 min-w-0 flex-1 px-0 py-2.5 font-regular text-[16px] text-ink web:outline-none ${className}`}
      {...props}
    />
  );
}
