import {
  pageOf,
  rentLogSchema,
  type LogFields,
  type NewRentLog,
  type Page,
  type RentLog,
  type RentLogQuery,
} from '@landlord-tenant/domain';
import { request } from './client';
import { everyPage } from './paging';

const logPage = pageOf(rentLogSchema);

export function fetchLogs(params: Partial<RentLogQuery>): Promise<Page<RentLog>> {
  return request(logPage, 'GET', '/rent-logs', { params });
}

export function fetchTenancyLogs(tenancy_id: string): Promise<RentLog[]> {
  return everyPage(logPage, '/rent-logs', { tenancy_id });
}

export function fetchLog(id: string): Promise<RentLog> {
  return request(rentLogSchema, 'GET', `/rent-logs/${id}`);
}

export function createLog(data: NewRentLog): Promise<RentLog> {
  return request(rentLogSchema, 'POST', '/rent-logs', { data });
}

export function resubmitLog(id: string, data: LogFields): Promise<RentLog> {
  return request(rentLogSchema, 'PATCH', `/rent-logs/${id}`, { data });
}

export function confirmLog(id: string): Promise<RentLog> {
  return request(rentLogSchema, 'POST', `/rent-logs/${id}/confirm`);
}

export function rejectLog(id: string, reason: string): Promise<RentLog> {
  return request(rentLogSchema, 'POST', `/rent-logs/${id}/reject`, { data: { reason } });
}
