import type { Kin, Unit } from '@landlord-tenant/domain';
import { createContext, use } from 'react';
import type { PressableProps } from 'react-native';
import type { Selection } from '../../hooks/useSelection';

/** What every row of the list and the building needs from the screen. */
export interface OutlineScope extends Pick<Selection, 'ids' | 'toggle'> {
  kin: Kin<Unit>;
  openUnit: (unit: Unit) => void;
  openFloorMenu: (floor: string) => void;
}

export const OutlineContext = createContext<OutlineScope | null>(null);

export function useOutline(): OutlineScope {
  const scope = use(OutlineContext);
  if (!scope) throw new Error('useOutline is for the rows of a property.');
  return scope;
}

/** A tap opens the unit, or ticks it during a selection. A long press starts one. */
export function pressPropsFor(unit: Unit, { ids, toggle, openUnit }: OutlineScope): PressableProps {
  const tick = (): void => toggle([unit]);
  return ids
    ? { role: 'checkbox', 'aria-checked': ids.has(unit.id), onPress: tick }
    : { role: 'button', onPress: () => openUnit(unit), onLongPress: tick };
}
