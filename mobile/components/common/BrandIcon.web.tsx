import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IconName } from './Icon';

export function BrandIcon({ name, size }: { name: IconName; size: number }): ReactElement {
  return (
    <span aria-hidden className="flex bg-gradient-to-r from-brand to-brand-end bg-clip-text">
      <Ionicons name={name} size={size} color="transparent" />
    </span>
  );
}
