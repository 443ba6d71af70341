import { asciiDigits } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BareInput } from './BareInput';
import { FieldFrame, type FieldLook } from './FieldFrame';
import { RoundButton } from './RoundButton';

interface Props extends FieldLook {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  error?: string;
  /** For values that people know by other names, as floor 0 is G. `read` gives NaN for nonsense. */
  notation?: { write: (value: number) => string; read: (text: string) => number };
}

const DIGITS = { write: String, read: (text: string) => Number(asciiDigits(text)) };

/** A whole number, stepped or typed. Set several in a `flex-row flex-wrap`, each `flex-1`. */
export function Stepper({
  value,
  min,
  max,
  onChange,
  notation = DIGITS,
  ...frame
}: Props): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const change = (next: number, text: string | null = null): void => {
    setTyped(next > max ? null : text);
    if (Number.isInteger(next)) onChange(Math.min(max, Math.max(min, next)));
  };
  return (
    <FieldFrame {...frame} className={`min-w-[98px] ${frame.className ?? ''}`}>
      <View className="flex-row items-center rounded-xl border border-line bg-card">
        <RoundButton
          icon="remove"
          tone="link"
          label={`Decrease ${frame.label}`}
          disabled={value <= min}
          onPress={() => change(value - 1)}
        />
        <View className="-mx-3 flex-1 flex-row">
          <BareInput
            aria-label={frame.label}
            inputMode="numeric"
            selectTextOnFocus
            value={typed ?? notation.write(value)}
            onChangeText={(text) => change(text.trim() ? notation.read(text) : NaN, text)}
            onBlur={() => setTyped(null)}
            className="text-center"
          />
        </View>
        <RoundButton
          icon="add"
          tone="link"
          label={`Increase ${frame.label}`}
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}
