import type { PropertyWithUnits } from '../schemas/properties';
import type { Unit } from '../schemas/units';
import { countUnits } from './counts';
import { orderFloors } from './floors';
import { arrangeUnits } from './order';

export interface SavedChange {
  /** New and changed units, as the server returned them. */
  saved?: readonly Unit[];
  removedIds?: readonly string[];
  floors?: readonly string[];
}

/** The property as the server will next report it, so that a list need not wait for that. */
export function applySaved(property: PropertyWithUnits, change: SavedChange): PropertyWithUnits {
  const { saved = [], removedIds = [] } = change;
  const replaced = new Set([...saved.map(({ id }) => id), ...removedIds]);
  const units = [...property.units.filter(({ id }) => !replaced.has(id)), ...saved];
  const hasOwnOrder = orderFloors(property.floors).some((it, at) => it !== property.floors[at]);
  const ownOrder = change.floors ?? (hasOwnOrder ? property.floors : []);
  return { ...property, ...countUnits(units), ...arrangeUnits(units, ownOrder) };
}
