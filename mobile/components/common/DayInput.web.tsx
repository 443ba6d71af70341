import { FIRST_DAY, LAST_DAY } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DayInputProps } from './DayInput';
import { FieldFrame, inputBox } from './FieldFrame';

export function DayInput({
  value,
  onChange,
  min = FIRST_DAY,
  max = LAST_DAY,
  ...frame
}: DayInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View className={inputBox({ focused, invalid: Boolean(frame.error) })}>
        <input
          type="date"
          aria-label={frame.label}
          aria-invalid={Boolean(frame.error)}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="h-11 w-full min-w-0 bg-transparent font-regular text-[16px] text-ink outline-none [color-scheme:light_dark]"
        />
      </View>
    </FieldFrame>
  );
}
