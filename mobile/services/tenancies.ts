import {
  pageOf,
  tenancyDetailSchema,
  type Day,
  type NewTenancy,
  type TenancyChanges,
  type TenancyDetail,
  type TenancyQuery,
} from '@landlord-tenant/domain';
import { changedFields } from '../utils/changedFields';
import { noReply, request } from './client';
import { everyPage } from './paging';

export type TenancyFilter = Pick<TenancyQuery, 'role' | 'unit_id' | 'state'>;

const tenancyPage = pageOf(tenancyDetailSchema);

export function fetchTenancies(filter: TenancyFilter): Promise<TenancyDetail[]> {
  return everyPage(tenancyPage, '/tenancies', filter);
}

export function fetchTenancy(id: string): Promise<TenancyDetail> {
  return request(tenancyDetailSchema, 'GET', `/tenancies/${id}`);
}

export async function createTenancy(data: NewTenancy): Promise<TenancyDetail> {
  const made = await request(tenancyDetailSchema, 'POST', '/tenancies', { data });
  // A retry gets what the first try made, which lacks anything typed in between.
  const typedSince = changedFields(made, data);
  return typedSince ? changeTenancy(made.id, typedSince) : made;
}

export function changeTenancy(id: string, data: TenancyChanges): Promise<TenancyDetail> {
  return request(tenancyDetailSchema, 'PATCH', `/tenancies/${id}`, { data });
}

export function endTenancy(id: string, ended_at: Day): Promise<TenancyDetail> {
  return request(tenancyDetailSchema, 'POST', `/tenancies/${id}/end`, { data: { ended_at } });
}

export function removeTenancy(id: string): Promise<unknown> {
  return request(noReply, 'DELETE', `/tenancies/${id}`);
}
