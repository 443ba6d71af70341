import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BareInput } from './BareInput';
import { inputBox } from './FieldFrame';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface Props {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  className?: string;
}

export function SearchBox({ placeholder, value, onChange, className = '' }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View className={`${inputBox({ focused })} ${className}`}>
      <Icon name="search" size={18} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <View className="-mx-3">
          <RoundButton
            icon="close-circle"
            tone="muted"
            label="Clear search"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
