import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '../../config/theme';
import { usePalette } from '../../hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
