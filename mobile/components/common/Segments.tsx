import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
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
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full border border-line bg-card">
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
            className={`min-h-11 p-1 active:opacity-60 ${option.icon ? 'w-12' : 'flex-1'}`}>
            <View
              className={`grow items-center justify-center rounded-full ${selected ? 'bg-brand' : 'bg-transparent'}`}>
              {option.icon ? (
                <Icon name={option.icon} tone={tone} />
              ) : (
                <AppText
                  variant={selected ? 'label' : 'detail'}
                  tone={tone}
                  className="text-center">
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
