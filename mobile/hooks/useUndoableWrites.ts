import { unitsToDelete, type PropertyWithUnits, type Unit } from '@landlord-tenant/domain';
import { showToast } from '../utils/toast';
import { nameUnits } from '../utils/wording';
import { useAction } from './useAction';
import { useUnitAdding, type UnitAdding } from './useUnitAdding';
import { useUnitWrites } from './useUnitWrites';

interface UndoableWrites extends UnitAdding {
  /** Takes the units' parts along. */
  remove: (units: readonly Unit[]) => Promise<void>;
}

/** Adds or deletes units, and says so in a toast whose Undo outlives the screen. */
export function useUndoableWrites(property: PropertyWithUnits): UndoableWrites {
  const writes = useUnitWrites(property.id);
  const { add, beforeAdding } = useUnitAdding(property);
  const undo = useAction({ send: (reverse: () => Promise<unknown>) => reverse() });
  const offerUndo = (message: string, reverse: () => Promise<unknown>): void =>
    showToast({ message, action: { label: 'Undo', onPress: () => void undo.run(reverse) } });

  return {
    beforeAdding,
    async add(batch) {
      const added = await add(batch);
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
