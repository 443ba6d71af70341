import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

const LOOKS = {
  link: { icon: 'information-circle-outline', tint: 'bg-link-tint' },
  warn: { icon: 'warning-outline', tint: 'bg-warn-tint' },
  danger: { icon: 'alert-circle-outline', tint: 'bg-danger-tint' },
} as const;

interface Props {
  tone: keyof typeof LOOKS;
  message: string;
  link?: { label: string; onPress: () => void };
}

/** Something that the reader should not miss. */
export function Callout({ tone, message, link }: Props): ReactElement {
  return (
    <View className={`flex-row gap-2.5 rounded-xl px-3.5 py-3 ${LOOKS[tone].tint}`}>
      <Icon name={LOOKS[tone].icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="detail">{message}</AppText>
        {link && <PillButton variant="link" className="-mb-2.5 self-start" {...link} />}
      </View>
    </View>
  );
}
