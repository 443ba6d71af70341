import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface MenuEntry {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function MenuRow({
  icon,
  label,
  detail,
  onPress,
  danger,
  disabled,
  chevron,
}: MenuEntry & { chevron?: boolean }): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60 ${disabled ? 'opacity-50' : ''}`}>
      <Icon name={icon} size={22} tone={danger ? 'danger' : 'link'} />
      <View className="flex-1">
        <AppText tone={danger ? 'danger' : 'ink'}>{label}</AppText>
        {detail ? (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Pressable>
  );
}
