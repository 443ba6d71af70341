import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { Tone } from '../../config/theme';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { BrandFill } from './BrandFill';
import { Icon, type IconName } from './Icon';

const PILL = 'min-h-[50px] overflow-hidden rounded-full px-3 py-2';

const VARIANTS = {
  primary: { frame: `${PILL} bg-brand`, tone: 'on-brand' },
  outline: { frame: `${PILL} border-2 border-brand`, tone: 'link' },
  danger: { frame: `${PILL} border-2 border-danger`, tone: 'danger' },
  link: { frame: 'min-h-11 min-w-11', tone: 'link' },
  dangerLink: { frame: 'min-h-11 min-w-11', tone: 'danger' },
} satisfies Record<string, { frame: string; tone: Tone }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  className = '',
}: Props): ReactElement {
  const { frame, tone } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 active:opacity-60 ${frame} ${disabled ? 'opacity-40' : ''} ${className}`}>
      {variant === 'primary' && <BrandFill />}
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!busy && icon && <Icon name={icon} tone={tone} />}
      <AppText variant="strong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
