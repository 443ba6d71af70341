import { useSyncExternalStore } from 'react';
import { Appearance, type ColorSchemeName } from 'react-native';
import { PALETTES, type Palette } from '../config/theme';
import { createStore } from '../utils/store';

const paletteFor = (scheme?: ColorSchemeName | null): Palette =>
  PALETTES[scheme === 'dark' ? 'dark' : 'light'];

// The scheme is read once and then only listened to. In Chromium, a read during a render that
// falls between a change and its event swallows the event, and half the screen keeps its colours.
const palette = createStore(paletteFor(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => palette.set(paletteFor(colorScheme)));

/** The current colours, for props that take no class. */
export function usePalette(): Palette {
  return useSyncExternalStore(palette.subscribe, palette.get);
}
