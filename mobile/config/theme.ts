const light = {
  brand: '#10A0F7',
  'brand-end': '#01E8AD',
  'on-brand': '#0F172A',
  glass: '#FFFFFF59',
  knob: '#FFFFFF',
  track: '#64748B',
  scrim: '#00000080',
  page: '#FFFFFF',
  card: '#F9FAFB',
  line: '#E5E7EB',
  ink: '#1F2937',
  muted: '#5B6472',
  link: '#0369A1',
  'link-tint': '#E7F5FE',
  good: '#047857',
  'good-tint': '#DDF7EC',
  warn: '#92400E',
  'warn-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  scrim: '#000000A6',
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  ink: '#F1F5F9',
  muted: '#CBD5E1',
  link: '#40B9F9',
  'link-tint': '#12314D',
  good: '#34D399',
  'good-tint': '#123B3A',
  warn: '#FBBF24',
  'warn-tint': '#3B3322',
  danger: '#F87171',
  'danger-tint': '#3B1D27',
};

/** Each token is also a class: `bg-card`, `border-line`, `text-link`. */
export const PALETTES = { light, dark };

/** The tokens that text and icons are drawn in. */
export type Tone = 'ink' | 'muted' | 'link' | 'good' | 'warn' | 'danger' | 'on-brand';

export const FONTS = { regular: 'Nunito_400Regular', strong: 'Nunito_700Bold' } as const;

export const GUTTER = 24;
