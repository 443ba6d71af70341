import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, PALETTES, type Palette } from './config/theme';

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, value]) => [`--${token}`, value]));

export default {
  content: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [nativewind],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    fontFamily: { regular: [FONTS.regular], strong: [FONTS.strong] },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      })
    ),
  ],
} satisfies Config;
