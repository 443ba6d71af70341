import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';

export function Roof({ height = 28 }: { height?: number }): ReactElement {
  const palette = usePalette();
  const gradient = useId();
  return (
    <View aria-hidden className="-mx-1.5">
      <Svg width="100%" height={height} viewBox="0 0 100 10" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradient}>
            <Stop offset="0" stopColor={palette.brand} />
            <Stop offset="1" stopColor={palette['brand-end']} />
          </LinearGradient>
        </Defs>
        <Polygon points="9,0 91,0 100,10 0,10" fill={`url(#${gradient})`} />
      </Svg>
    </View>
  );
}

export function GroundLine(): ReactElement {
  return <View className="-mx-2.5 h-1 rounded-full bg-muted" />;
}
