import type { Unit } from '@landlord-tenant/domain';
import { useCallback, useState } from 'react';

export interface Selection {
  /** Null while nothing is being selected. */
  ids: ReadonlySet<string> | null;
  /** Selects the units, or lets go of them if all are selected. It also starts a selection. */
  toggle: (units: readonly Unit[]) => void;
  stop: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const toggle = useCallback((units: readonly Unit[]) => {
    setIds((before) => {
      const after = new Set(before);
      const allSelected = units.every(({ id }) => after.has(id));
      for (const { id } of units) after[allSelected ? 'delete' : 'add'](id);
      return after;
    });
  }, []);
  return { ids, toggle, stop: useCallback(() => setIds(null), []) };
}
