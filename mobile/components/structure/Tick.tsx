import type { ReactElement } from 'react';
import { Icon } from '../common/Icon';

export function Tick({ ticked, size = 26 }: { ticked: boolean; size?: number }): ReactElement {
  return (
    <Icon
      name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      tone={ticked ? 'link' : 'muted'}
    />
  );
}
