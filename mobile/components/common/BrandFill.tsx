import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

/** Fills its parent with the brand gradient. A rounded parent needs `overflow-hidden`. */
export function BrandFill(): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette.brand, palette['brand-end']]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
