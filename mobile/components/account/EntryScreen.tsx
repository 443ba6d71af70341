import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { AboveKeyboard } from '../common/AboveKeyboard';
import { AppText } from '../common/AppText';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { AppMark } from './AppMark';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs. */
export function EntryScreen({ title, subtitle, children }: Props): ReactElement {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <LinearGradient
        colors={[palette.page, palette['link-tint']]}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ConnectionBanner />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center gap-4 p-6">
          <AppMark />
          <View className="mb-2 gap-1">
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            <AppText tone="muted">{subtitle}</AppText>
          </View>
          {children}
        </ScrollView>
      </View>
    </AboveKeyboard>
  );
}
