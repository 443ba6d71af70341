import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Tone } from '../../config/theme';

const VARIANTS = {
  display: 'font-strong text-[30px]',
  figure: 'font-strong text-[26px]',
  title: 'font-strong text-[20px]',
  heading: 'font-strong text-[18px]',
  strong: 'font-strong text-[16px]',
  body: 'font-regular text-[16px]',
  label: 'font-strong text-[14px]',
  detail: 'font-regular text-[14px]',
  badge: 'font-strong text-[12px]',
  caption: 'font-regular text-[12px]',
};

/** Text that is large already grows less with the phone's font scale, so that a sum stays whole. */
const MOST_SCALE: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.5,
  figure: 1.3,
  title: 1.7,
};

const TONES: Record<Tone, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  good: 'text-good',
  warn: 'text-warn',
  danger: 'text-danger',
  'on-brand': 'text-on-brand',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** All text. Size and colour come from `variant` and `tone`; `className` is for layout. */
export function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: Props): ReactElement {
  const level = variant === 'display' || variant === 'title' ? 1 : 2;
  return (
    <Text
      aria-level={props.role === 'heading' ? level : undefined}
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
