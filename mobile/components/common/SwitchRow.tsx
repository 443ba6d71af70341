import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  detail?: string;
  /** With an icon, the row is padded to line up with the `MenuRow`s of a flush card. */
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, detail, icon, value, onChange, disabled }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View className={`min-h-14 flex-row items-center gap-3 py-2 ${icon ? 'px-4' : ''}`}>
      {icon && <Icon name={icon} size={22} tone="link" />}
      <View className="flex-1">
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        thumbColor={palette.knob}
        {...{ activeThumbColor: palette.knob }}
        trackColor={{ false: palette.track, true: palette.brand }}
      />
    </View>
  );
}
