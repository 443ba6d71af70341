import {
  unitListSchema,
  unitSchema,
  type Day,
  type NewUnits,
  type Unit,
  type UnitEdits,
  type UnitRestores,
} from '@landlord-tenant/domain';
import { noReply, request } from './client';

async function sendBatch(method: 'POST' | 'PATCH', url: string, data: object): Promise<Unit[]> {
  return (await request(unitListSchema, method, url, { data })).items;
}

export function postUnits(propertyId: string, data: NewUnits): Promise<Unit[]> {
  return sendBatch('POST', `/properties/${propertyId}/units`, data);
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
