import { capitalize, UNIT_TYPES, type UnitType } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { UNIT_ICONS } from './unitIcons';

interface Props {
  value: UnitType;
  onChange: (type: UnitType) => void;
  /** Narrows the choice, as for the parts of a whole. */
  types?: readonly UnitType[];
}

export function UnitTypePicker({ value, onChange, types = UNIT_TYPES }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Unit type" className="flex-row flex-wrap gap-1">
      {types.map((type) => {
        const selected = type === value;
        const tone = selected ? 'link' : 'ink';
        return (
          <Pressable
            key={type}
            role="radio"
            aria-label={capitalize(type)}
            aria-checked={selected}
            onPress={() => onChange(type)}
            className={`min-h-14 min-w-11 grow items-center justify-center rounded-xl border py-1.5 active:opacity-60 ${selected ? 'border-brand bg-link-tint' : 'border-line bg-page'}`}>
            <Icon name={UNIT_ICONS[type]} tone={tone} />
            <AppText variant={selected ? 'label' : 'detail'} tone={tone}>
              {capitalize(type)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
