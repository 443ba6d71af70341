import {
  unitListSchema,
  unitSchema,
  type Day,
  type NewUnits,
  type Unit,
  type UnitEdits,
  type UnitRestores,
} from '@landlord-tenant/domain';
import { changedFields } from '../utils/changedFields';
import { noReply, request } from './client';

async function sendBatch(method: 'POST' | 'PATCH', url: string, data: object): Promise<Unit[]> {
  return (await request(unitListSchema, method, url, { data })).items;
}

export async function postUnits(propertyId: string, data: NewUnits): Promise<Unit[]> {
  const made = await sendBatch('POST', `/properties/${propertyId}/units`, data);
  // A retry gets what the first try made, which lacks anything typed in between.
  if (!made.some((unit, index) => changedFields(unit, data.units[index] ?? {}))) return made;
  const units = made.map(({ id, version }, index) => ({ ...data.units[index], id, version }));
  return patchUnits(propertyId, { units });
}

export function patchUnits(propertyId: string, data: UnitEdits): Promise<Unit[]> {
  return sendBatch('PATCH', `/properties/${propertyId}/units`, data);
}

export function postUnitRestores(propertyId: string, data: UnitRestores): Promise<Unit[]> {
  return sendBatch('POST', `/properties/${propertyId}/units/restore`, data);
}

export function postUnitDeletions(propertyId: string, ids: string[]): Promise<unknown> {
  return request(noReply, 'POST', `/properties/${propertyId}/units/delete`, { data: { ids } });
}

export function deleteScheduledTerms(unitId: string, day: Day): Promise<Unit> {
  return request(unitSchema, 'DELETE', `/units/${unitId}/terms/${day}`);
}
