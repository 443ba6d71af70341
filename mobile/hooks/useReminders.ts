import type { NotificationRecord, Reminder, Role } from '@landlord-tenant/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchNotifications, fetchReminders } from '../services/reminders';
import { usePagedList, type PagedList } from './usePagedList';

export const HISTORY_KEY = ['reminders', 'history'];

export function useReminders(role: Role): UseQueryResult<Reminder[]> {
  return useQuery({ queryKey: ['reminders', 'coming', role], queryFn: () => fetchReminders(role) });
}

export function useNotificationHistory(role: Role): PagedList<NotificationRecord> {
  return usePagedList([...HISTORY_KEY, role], (cursor) => fetchNotifications({ role, cursor }));
}
