import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export interface FieldLook {
  label: string;
  required?: boolean;
  hint?: string;
  /** Layout only: `flex-1` sets two fields side by side in a row. */
  className?: string;
}

interface Props extends FieldLook {
  error?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  required,
  hint,
  error,
  className = '',
  children,
}: Props): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="label">
        {label}
        {required && (
          <AppText variant="label" tone="danger">
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="detail" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The classes of an input's filled box. */
export function inputBox({ focused, invalid }: { focused?: boolean; invalid?: boolean }): string {
  const border = focused ? 'border-brand' : 'border-line';
  return `min-h-[46px] flex-row items-center gap-2 rounded-xl border bg-card px-3.5 ${invalid ? 'border-danger' : border}`;
}
