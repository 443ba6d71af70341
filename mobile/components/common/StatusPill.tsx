import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

const TINTS = {
  good: 'bg-good-tint',
  warn: 'bg-warn-tint',
  danger: 'bg-danger-tint',
  link: 'bg-link-tint',
  muted: 'bg-line',
};

type PillTone = keyof typeof TINTS;

export function StatusPill({ label, tone }: { label: string; tone: PillTone }): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-[3px] ${TINTS[tone]}`}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
