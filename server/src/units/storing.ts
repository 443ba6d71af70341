import { floorKey, searchText, type Unit } from '@landlord-tenant/domain';
import { inBatches } from '../database/batches';
import { prepared, type BlankRow } from '../database/prepared';
import type { Trx, UnitRecord } from '../database/tables';
import type { Caller } from '../http/context';
import { idTaken } from '../http/failures';

function toRecords(caller: Caller, units: readonly Unit[]): UnitRecord[] {
  // Wholes go first, since a part's whole may otherwise fall in a later statement.
  const ordered = [
    ...units.filter((unit) => !unit.parent_unit_id),
    ...units.filter((unit) => unit.parent_unit_id),
  ];
  return ordered.map((unit) => ({
    id: unit.id,
    owner_id: caller.id,
    property_id: unit.property_id,
    parent_unit_id: unit.parent_unit_id,
    label: unit.label,
    label_folded: searchText(unit.label),
    type: unit.type,
    floor_label: unit.floor_label,
    floor_key: floorKey(unit.floor_label),
    terms_history: JSON.stringify(unit.terms_history),
    version: unit.version,
    created_at: caller.now,
    deleted_at: null,
    deleted_with_whole: 0,
  }));
}

const insertNew = prepared((db, records: BlankRow<UnitRecord>[]) =>
  db
    .insertInto('units')
    .values(records)
    .onConflict((row) => row.column('id').doNothing())
    .returning('id')
);

export async function insertUnits(trx: Trx, caller: Caller, units: readonly Unit[]): Promise<void> {
  for (const records of inBatches(toRecords(caller, units))) {
    const inserted = await insertNew(trx, records);
    if (inserted.length < records.length) throw idTaken('units');
  }
}

const REWRITTEN_COLUMNS = [
  'parent_unit_id',
  'label',
  'label_folded',
  'type',
  'floor_label',
  'floor_key',
  'terms_history',
  'version',
  'deleted_at',
  'deleted_with_whole',
] as const;

// An upsert is the one statement that gives many rows their own values on both databases.
const rewrite = prepared((db, records: BlankRow<UnitRecord>[]) =>
  db
    .insertInto('units')
    .values(records)
    .onConflict((row) =>
      row
        .column('id')
        .doUpdateSet((eb) =>
          Object.fromEntries(REWRITTEN_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)]))
        )
    )
);

/** Stores units that were loaded from the locked property, as live ones. */
export async function updateUnits(trx: Trx, caller: Caller, units: readonly Unit[]): Promise<void> {
  for (const records of inBatches(toRecords(caller, units))) await rewrite(trx, records);
}
