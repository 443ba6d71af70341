import {
  applySaved,
  presentUnit,
  type Day,
  type NewUnits,
  type SavedChange,
  type Tenancy,
  type Unit,
  type UnitEdits,
  type UnitRestores,
} from '@landlord-tenant/domain';
import { useQueryClient } from '@tanstack/react-query';
import { changeProperty } from '../services/properties';
import {
  deleteScheduledTerms,
  patchUnits,
  postUnitDeletions,
  postUnitRestores,
  postUnits,
} from '../services/units';
import { today } from '../utils/device';
import { propertyQuery } from './useProperties';

export interface UnitWrites {
  add: (batch: NewUnits) => Promise<Unit[]>;
  edit: (batch: UnitEdits) => Promise<Unit[]>;
  restore: (batch: UnitRestores) => Promise<Unit[]>;
  remove: (ids: string[]) => Promise<void>;
  withdraw: (unit: Unit, day: Day) => Promise<void>;
  reorderFloors: (floors: string[]) => Promise<void>;
  /** Shows a tenancy that has just been saved on its unit. */
  showTenancy: (tenancy: Tenancy) => void;
}

/** Each write also updates the cached property, so the list shows it before the next fetch. */
export function useUnitWrites(propertyId: string): UnitWrites {
  const queries = useQueryClient();
  const { queryKey } = propertyQuery(propertyId);

  function show(change: SavedChange): void {
    queries.setQueryData(queryKey, (property) => property && applySaved(property, change));
  }
  function showSaved(saved: Unit[], floors?: string[]): Unit[] {
    show({ saved, floors });
    return saved;
  }

  return {
    add: async (batch) => showSaved(await postUnits(propertyId, batch), batch.floors),
    edit: async (batch) => showSaved(await patchUnits(propertyId, batch), batch.floors),
    restore: async (batch) => showSaved(await postUnitRestores(propertyId, batch)),
    async remove(ids) {
      await postUnitDeletions(propertyId, ids);
      show({ removedIds: ids });
    },
    async withdraw(unit, day) {
      show({ saved: [await deleteScheduledTerms(unit.id, day)] });
    },
    async reorderFloors(floors) {
      await changeProperty(propertyId, { floors });
      show({ floors });
    },
    showTenancy(tenancy) {
      const unit = queries.getQueryData(queryKey)?.units.find(({ id }) => id === tenancy.unit_id);
      if (!unit || (tenancy.ended_at && unit.tenancy?.id !== tenancy.id)) return;
      const letting = tenancy.ended_at
        ? { tenancy: null, last_let_on: tenancy.ended_at }
        : { tenancy };
      show({ saved: [presentUnit({ ...unit, ...letting }, today())] });
    },
  };
}
