import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from '../../config/theme';
import { BrandFill } from './BrandFill';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { frame: 'h-11 w-11', tone: 'ink' },
  glass: { frame: 'h-11 w-11 bg-glass', tone: 'on-brand' },
  primary: { frame: 'h-12 w-12 overflow-hidden', tone: 'on-brand' },
} satisfies Record<string, { frame: string; tone: Tone }>;

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props extends IconAction {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function RoundButton({
  icon,
  label,
  onPress,
  disabled,
  variant = 'plain',
  tone,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].frame} ${disabled ? 'opacity-40' : ''}`}>
      {variant === 'primary' && <BrandFill />}
      <Icon name={icon} size={22} tone={tone ?? VARIANTS[variant].tone} />
    </Pressable>
  );
}
