import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Palette } from '../config/theme';

// The web's useColorScheme subscribes anew on every render, and so can miss a change.
function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const currentPalette = (): Palette =>
  PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

/** The current colours, for props that take no class. */
export function usePalette(): Palette {
  return useSyncExternalStore(subscribe, currentPalette);
}
