import type { ReactElement, ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const LOOKS = {
  photo: { icon: 'image-outline', tone: 'link', frame: 'border-line bg-link-tint' },
  document: { icon: 'document-text-outline', tone: 'ink', frame: 'border-line bg-card' },
  add: { icon: 'add', tone: 'link', frame: 'border-dashed border-brand' },
} as const;

interface Props {
  kind: keyof typeof LOOKS;
  caption: string;
  /** For a screen reader, where the caption does not say it all. */
  label?: string;
  picture?: string;
  badge?: IconName;
  onPress: () => void;
}

export function FileTile({ kind, caption, label, picture, badge, onPress }: Props): ReactElement {
  const { icon, tone, frame } = LOOKS[kind];
  const width = useLargeText() ? 'w-[47%]' : 'w-[78px]';
  return (
    <Pressable
      role="button"
      aria-label={label ?? caption}
      onPress={() => onPress()}
      className={`gap-1 active:opacity-60 ${width}`}>
      <View
        className={`h-[78px] items-center justify-center overflow-hidden rounded-xl border ${frame}`}>
        {picture ? (
          // Decoded at the tile's size, since 30 whole photos would exhaust a cheap phone.
          <Image source={{ uri: picture }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={icon} size={28} tone={tone} />
        )}
        {badge && (
          <View className="absolute right-1 top-1 rounded-full border border-line bg-page p-1">
            <Icon name={badge} size={14} tone="link" />
          </View>
        )}
      </View>
      <AppText variant="caption" tone="muted" numberOfLines={2} className="text-center">
        {caption}
      </AppText>
    </Pressable>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
