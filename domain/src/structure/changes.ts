import type { Day, DayRange } from '../calendar';
import { conflict, invalid, within } from '../refusal';
import type { NewUnit, Unit, UnitEdit } from '../schemas/units';
import { changeTerms } from '../terms/change';
import { completeTerms, touchesTerms } from '../terms/figures';
import { presentUnit } from '../terms/history';
import { floorKey, floorSpellings } from './floors';
import { placeKey } from './labels';
import { checkParts, claimPlace } from './layout-rules';
import { kinOf, letRelative, PART_TYPES, sharesFloorWithParts, tenancyInTheWay } from './parts';

/*
 * Each change takes the property's live units and returns those to write, or throws a refusal that
 * points into the batch. Of the live units it needs only the batch's own, their wholes and parts,
 * and all that are on the floors where any of those end up.
 */

const atUnit = <Result>(index: number, check: () => Result): Result =>
  within(`units.${index}`, check);

/** Puts a batch on its floors and judges the end result. Parts that move along come last. */
function settle(live: readonly Unit[], batch: readonly Unit[]): Unit[] {
  const batchIds = new Set(batch.map(({ id }) => id));
  if (batchIds.size < batch.length) throw invalid('units', 'A unit is in this request twice.');
  const others = live.filter(({ id }) => !batchIds.has(id));
  const kin = kinOf([...others, ...batch]);
  batch.forEach((unit, index) => atUnit(index, () => checkParts(unit, kin)));

  const floorOf = (unit: Unit): string | null => {
    const whole = kin.wholeOf(unit);
    return (whole && sharesFloorWithParts(whole) ? whole : unit).floor_label;
  };
  const staying = others.filter((unit) => floorOf(unit) === unit.floor_label);
  const spellings = floorSpellings([...staying, ...batch].map(floorOf));
  const takenKeys = new Set(staying.map(placeKey));
  const place = (unit: Unit): Unit => {
    const placed = { ...unit, floor_label: spellings.get(floorKey(floorOf(unit))) ?? null };
    claimPlace(placed, takenKeys, kin);
    return placed;
  };

  const movedAlong = others
    .filter((unit) => floorOf(unit) !== unit.floor_label)
    .map((part) => place({ ...part, version: part.version + 1 }));
  return [...batch.map((unit, index) => atUnit(index, () => place(unit))), ...movedAlong];
}

/** A part takes its whole's floor, but one that asked for another is told so. */
function checkFloorsAsAsked(asked: readonly (NewUnit | UnitEdit)[], settled: Unit[]): Unit[] {
  asked.forEach(({ floor_label }, index) => {
    const unit = settled[index];
    if (!unit || !floor_label || floorKey(floor_label) === floorKey(unit.floor_label)) return;
    throw invalid(
      `units.${index}.floor_label`,
      `${unit.label} stays on the floor of the unit it is part of. Move that, or separate it first.`
    );
  });
  return settled;
}

export function addUnits(
  live: readonly Unit[],
  drafts: readonly (NewUnit & { id: string })[],
  context: { property_id: string; defaultCurrency?: string | null }
): Unit[] {
  const added = drafts.map((draft, index): Unit => {
    const currency = draft.currency ?? context.defaultCurrency ?? undefined;
    const terms = atUnit(index, () => completeTerms({ ...draft, currency }));
    return {
      id: draft.id,
      property_id: context.property_id,
      version: 1,
      label: draft.label,
      type: draft.type,
      floor_label: draft.floor_label ?? null,
      parent_unit_id: draft.parent_unit_id ?? null,
      ...terms,
      terms_history: [{ ...terms, effective_from: null }],
      status: 'vacant',
      tenancy: null,
      last_let_on: null,
    };
  });
  return checkFloorsAsAsked(drafts, settle(live, added));
}

export interface EditContext {
  today: Day;
  /** The logged and invoiced ranges of each active tenancy, by its id. */
  recorded?: ReadonlyMap<string, readonly DayRange[]>;
}

export function checkNotStale(record: { version: number }, readAt: number, name: string): void {
  if (record.version === readAt) return;
  throw conflict('stale', `${name} was changed on another device. Check it and save again.`);
}

function applyEdit(unit: Unit, edit: UnitEdit, { today, recorded }: EditContext): Unit {
  checkNotStale(unit, edit.version, unit.label);
  const termsContext = { today, recorded: recorded?.get(unit.tenancy?.id ?? '') };
  const edited = {
    ...unit,
    version: unit.version + 1,
    label: edit.label ?? unit.label,
    type: edit.type ?? unit.type,
    floor_label: edit.floor_label === undefined ? unit.floor_label : edit.floor_label,
    parent_unit_id: edit.parent_unit_id === undefined ? unit.parent_unit_id : edit.parent_unit_id,
    terms_history: touchesTerms(edit) ? changeTerms(unit, edit, termsContext) : unit.terms_history,
  };
  return presentUnit(edited, today);
}

/** Judged on the end result, so two labels can swap. */
export function editUnits(
  live: readonly Unit[],
  edits: readonly UnitEdit[],
  context: EditContext
): Unit[] {
  const { byId } = kinOf(live);
  const edited = edits.map((edit, index) =>
    atUnit(index, () => {
      const unit = byId.get(edit.id);
      if (!unit) throw invalid('id', 'That unit is not in this property.');
      return applyEdit(unit, edit, context);
    })
  );
  return checkFloorsAsAsked(edits, settle(live, edited));
}

/** The chosen units with their parts, unless a tenancy stands in the way of deleting one. */
export function unitsToDelete(live: readonly Unit[], ids: readonly string[]): Unit[] {
  const kin = kinOf(live);
  const going = ids.flatMap((id, index) =>
    within(`ids.${index}`, () => {
      const unit = kin.byId.get(id);
      if (!unit) return [];
      const occupied = letRelative(unit, kin);
      if (occupied) throw tenancyInTheWay(occupied, `delete ${unit.label}`);
      return [unit, ...kin.partsOf(unit)];
    })
  );
  return [...new Set(going)];
}

/** `returning` are deleted units, any new labels already on them, and the parts that went along. */
export function restoreUnits(live: readonly Unit[], returning: readonly Unit[]): Unit[] {
  const { wholeOf } = kinOf([...live, ...returning]);
  const restored = returning.map((unit, index) =>
    atUnit(index, (): Unit => {
      const whole = wholeOf(unit);
      if (unit.parent_unit_id && !whole) {
        throw conflict(
          'whole_deleted',
          `${unit.label} is part of a deleted unit. Restore that first.`
        );
      }
      // Its whole may since have become something that can't hold it.
      const fits = whole && !whole.parent_unit_id && PART_TYPES[whole.type].includes(unit.type);
      return { ...unit, version: unit.version + 1, parent_unit_id: fits ? whole.id : null };
    })
  );
  return settle(live, restored);
}
