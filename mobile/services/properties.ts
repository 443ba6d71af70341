import {
  pageOf,
  propertySchema,
  propertyWithUnitsSchema,
  searchHitSchema,
  type NewProperty,
  type Page,
  type Property,
  type PropertyChanges,
  type PropertyWithUnits,
  type SearchHit,
} from '@landlord-tenant/domain';
import { changedFields } from '../utils/changedFields';
import { noReply, request } from './client';
import { everyPage } from './paging';

const propertyPage = pageOf(propertySchema);
const searchPage = pageOf(searchHitSchema);

export function fetchProperties(): Promise<Property[]> {
  return everyPage(propertyPage, '/properties');
}

export function fetchProperty(id: string): Promise<PropertyWithUnits> {
  return request(propertyWithUnitsSchema, 'GET', `/properties/${id}`);
}

export function changeProperty(id: string, data: PropertyChanges): Promise<Property> {
  return request(propertySchema, 'PATCH', `/properties/${id}`, { data });
}

export async function createProperty(data: NewProperty): Promise<Property> {
  const { copy_of, ...fields } = data;
  const made = await request(propertySchema, 'POST', '/properties', { data });
  // A retry gets what the first try made, which lacks anything typed in between.
  const typedSince = changedFields(made, fields);
  return typedSince ? changeProperty(made.id, typedSince) : made;
}

export function deleteProperty(id: string): Promise<unknown> {
  return request(noReply, 'DELETE', `/properties/${id}`);
}

export function restoreProperty(id: string): Promise<unknown> {
  return request(noReply, 'POST', `/properties/${id}/restore`);
}

export function searchUnits(q: string): Promise<Page<SearchHit>> {
  return request(searchPage, 'GET', '/search', { params: { q } });
}
