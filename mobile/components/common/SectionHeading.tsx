import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { PillButton } from './PillButton';

interface Props {
  title: string;
  link?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, link }: Props): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {link && <PillButton variant="link" {...link} />}
    </View>
  );
}
