import {
  applySaved,
  unitsToDelete,
  type NewUnits,
  type PropertyWithUnits,
  type Unit,
} from '@landlord-tenant/domain';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { describeFailure } from '../services/failure';
import { createStore } from '../utils/store';
import { showToast } from '../utils/toast';
import { nameUnits } from '../utils/wording';
import { useAction } from './useAction';
import { useUnitWrites } from './useUnitWrites';

interface UndoableWrites {
  /** What to plan an add from: the property without the units of a try whose reply was lost. */
  beforeAdding: PropertyWithUnits;
  add: (batch: NewUnits) => Promise<Unit[]>;
  /** Takes the units' parts along. */
  remove: (units: readonly Unit[]) => Promise<void>;
}

/** Adds or deletes units, and says so in a toast whose Undo outlives the screen. */
export function useUndoableWrites(property: PropertyWithUnits): UndoableWrites {
  const writes = useUnitWrites(property.id);
  const undo = useAction({ send: (reverse: () => Promise<unknown>) => reverse() });
  const offerUndo = (message: string, reverse: () => Promise<unknown>): void =>
    showToast({ message, action: { label: 'Undo', onPress: () => void undo.run(reverse) } });

  // A store, since a toast's Retry calls the `add` of an earlier render.
  const [tried] = useState(() => createStore<string[] | null>(null));
  const triedIds = useSyncExternalStore(tried.subscribe, tried.get);
  const beforeAdding = useMemo(
    () => (triedIds ? applySaved(property, { removedIds: triedIds }) : property),
    [property, triedIds]
  );

  async function removeTriedExcept(wanted: ReadonlySet<string>): Promise<void> {
    const unwanted = tried.get()?.filter((id) => !wanted.has(id));
    if (!unwanted?.length) return;
    await writes.remove(unwanted).catch((error) => {
      // They are not found if the try never arrived.
      if (!describeFailure(error).withheld) throw error;
    });
  }

  return {
    beforeAdding,
    async add(batch) {
      const ids = batch.units.flatMap(({ id }) => id ?? []);
      await removeTriedExcept(new Set(ids));
      const added = await writes.add(batch).catch((error) => {
        tried.set(ids);
        throw error;
      });
      tried.set(null);
      offerUndo(`Added ${nameUnits(added)}.`, () => writes.remove(added.map(({ id }) => id)));
      return added;
    },
    async remove(units) {
      const chosen = units.map(({ id }) => id);
      const ids = unitsToDelete(property.units, chosen).map(({ id }) => id);
      await writes.remove(ids);
      offerUndo(`Deleted ${nameUnits(units)}.`, () =>
        writes.restore({ units: ids.map((id) => ({ id })) })
      );
    },
  };
}
