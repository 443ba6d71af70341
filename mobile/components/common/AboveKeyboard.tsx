import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shrinks a full-height view above the keyboard, which covers the home bar's padding. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      pointerEvents="box-none"
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
