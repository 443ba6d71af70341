import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../config/theme';

/** The current colours, for props that take no class. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
