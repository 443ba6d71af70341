import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Dark status bar text, for as long as a screen with a gradient top is in front. */
export function StatusBarOnBrand(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}
