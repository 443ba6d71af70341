import {
  LIMITS,
  pageOf,
  tenancyDetailSchema,
  type Day,
  type NewTenancy,
  type TenancyChanges,
  type TenancyDetail,
  type TenancyQuery,
} from '@landlord-tenant/domain';
import { noReply, request } from './client';
import { everyPage } from './paging';

export type TenancyFilter = Pick<TenancyQuery, 'role' | 'unit_id' | 'state'>;

const tenancyPage = pageOf(tenancyDetailSchema);

export function fetchTenancies(filter: TenancyFilter): Promise<TenancyDetail[]> {
  return everyPage((cursor) =>
    request(tenancyPage, 'GET', '/tenancies', {
      params: { ...filter, cursor, limit: LIMITS.pageSize },
    })
  );
}

export function fetchTenancy(id: string): Promise<TenancyDetail> {
  return request(tenancyDetailSchema, 'GET', `/tenancies/${id}`);
}

export function createTenancy(data: NewTenancy): Promise<TenancyDetail> {
  return request(tenancyDetailSchema, 'POST', '/tenancies', { data });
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
