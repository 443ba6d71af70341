import {
  applySaved,
  type NewUnits,
  type PropertyWithUnits,
  type Unit,
} from '@landlord-tenant/domain';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { describeFailure } from '../services/failure';
import { createStore } from '../utils/store';
import { useUnitWrites } from './useUnitWrites';

export interface UnitAdding {
  /** What to plan an add from: the property without the units of a try whose reply was lost. */
  beforeAdding: PropertyWithUnits;
  add: (batch: NewUnits) => Promise<Unit[]>;
}

/** Adds a batch that may change between tries, and leaves just the last one. */
export function useUnitAdding(property: PropertyWithUnits): UnitAdding {
  const writes = useUnitWrites(property.id);
  // The ids that each try was the first to send, of which the server has all or none. It is a
  // store, since a toast's Retry calls the `add` of an earlier render.
  const [tried] = useState(() => createStore<string[][] | null>(null));
  const idsByTry = useSyncExternalStore(tried.subscribe, tried.get);
  const beforeAdding = useMemo(
    () => (idsByTry ? applySaved(property, { removedIds: idsByTry.flat() }) : property),
    [property, idsByTry]
  );

  async function keepOnly(wanted: ReadonlySet<string>, ids: string[]): Promise<string[]> {
    const unwanted = ids.filter((id) => !wanted.has(id));
    if (unwanted.length === 0) return ids;
    await writes.remove(unwanted).catch((error) => {
      // They are not found if the try never arrived.
      if (!describeFailure(error).withheld) throw error;
    });
    return ids.filter((id) => wanted.has(id));
  }

  async function add(batch: NewUnits): Promise<Unit[]> {
    const wanted = new Set(batch.units.flatMap(({ id }) => id ?? []));
    const kept = await Promise.all((tried.get() ?? []).map((ids) => keepOnly(wanted, ids)));
    const added = await writes.add(batch).catch((error) => {
      const sentBefore = new Set(kept.flat());
      tried.set([...kept, [...wanted].filter((id) => !sentBefore.has(id))]);
      throw error;
    });
    tried.set(null);
    return added;
  }

  return { beforeAdding, add };
}
