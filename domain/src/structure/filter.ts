import type { UnitType } from '../schemas/unit-types';
import type { Unit, UnitStatus } from '../schemas/units';
import { hasEveryWord, searchText, searchWords } from '../text';
import { isCounted } from './counts';
import type { Kin } from './parts';

export interface UnitFilter {
  query: string;
  status: UnitStatus | null;
  type: UnitType | null;
  floor: string | null;
}

export const NO_FILTER: UnitFilter = { query: '', status: null, type: null, floor: null };

export interface FilteredUnits {
  shown: Unit[];
  /** How many units each choice would show, with the rest of the filter as it is. */
  counts: Record<UnitStatus | UnitType | 'all', number>;
}

// Units are never changed in place, so each one's text is folded once and not on every keystroke.
const searchTexts = new WeakMap<Unit, string>();

function searchTextOf(unit: Unit): string {
  const text = searchTexts.get(unit) ?? searchText(unit.label, unit.tenancy?.tenant_name);
  searchTexts.set(unit, text);
  return text;
}

/** A part is also found by its whole's label. Only counted units are vacant or occupied. */
export function filterUnits(
  units: readonly Unit[],
  kin: Kin<Unit>,
  { query, status, type, floor }: UnitFilter
): FilteredUnits {
  const words = searchWords(query);
  const isFound = (unit: Unit): boolean => {
    if (floor !== null && unit.floor_label !== floor) return false;
    if (words.length === 0) return true;
    const whole = kin.wholeOf(unit);
    return hasEveryWord(searchTextOf(unit) + (whole ? `\n${searchTextOf(whole)}` : ''), words);
  };
  // prettier-ignore
  const counts = { all: 0, vacant: 0, occupied: 0, floor: 0, room: 0, flat: 0, shutter: 0, house: 0 };
  const shown: Unit[] = [];
  for (const unit of units.filter(isFound)) {
    const counted = isCounted(unit, kin);
    const ofType = !type || unit.type === type;
    const ofStatus = !status || (counted && unit.status === status);
    if (ofType && ofStatus) shown.push(unit);
    if (counted && ofStatus) counts[unit.type] += 1;
    if (counted && ofType) {
      counts.all += 1;
      counts[unit.status] += 1;
    }
  }
  return { shown, counts };
}
