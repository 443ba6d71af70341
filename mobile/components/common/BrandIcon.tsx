import MaskedView from '@react-native-masked-view/masked-view';
import type { ReactElement } from 'react';
import { BrandFill } from './BrandFill';
import { Icon, type IconName } from './Icon';

/** An icon filled with the brand gradient. */
export function BrandIcon({ name, size }: { name: IconName; size: number }): ReactElement {
  return (
    <MaskedView
      style={{ width: size, height: size }}
      maskElement={<Icon name={name} size={size} />}>
      <BrandFill />
    </MaskedView>
  );
}
