import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = ({ name: string } | { icon: IconName }) & { size?: number };

/** A tinted disc with a person's initial or a thing's icon. */
export function Avatar({ size = 36, ...subject }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-link-tint"
      style={{ width: size, height: size }}>
      {'icon' in subject ? (
        <Icon name={subject.icon} size={size / 2} tone="link" />
      ) : (
        <AppText variant={size > 56 ? 'display' : 'strong'} tone="link" allowFontScaling={false}>
          {[...subject.name.trim()][0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}
