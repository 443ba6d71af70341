import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props<Value> {
  label: string;
  /** An option with an icon shows only the icon. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const wraps = useLargeText();
  const share = wraps ? 'max-w-full grow' : 'flex-1';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-3xl border border-line bg-card ${wraps ? 'flex-wrap' : ''}`}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'on-brand' : 'ink';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 p-1 active:opacity-60 ${option.icon ? 'w-12' : share}`}>
            <View
              className={`grow items-center justify-center rounded-full ${selected ? 'bg-brand' : 'bg-transparent'}`}>
              {option.icon ? (
                <Icon name={option.icon} tone={tone} />
              ) : (
                <AppText
                  variant={selected ? 'label' : 'detail'}
                  tone={tone}
                  className={wraps ? 'px-2 text-center' : 'text-center'}>
                  {option.label}
                </AppText>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
