import type { Push } from '@landlord-tenant/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../contexts/SessionContext';
import {
  announce,
  announceMissed,
  scheduleReminders,
  stopAnnouncing,
} from '../services/announcements';
import { askToNotify, mayNotify, onTrayTap, SCHEDULE_ROOM } from '../services/notificationTray';
import { openPushGateway } from '../services/pushGateway';
import { fetchNotifications, fetchSchedule } from '../services/reminders';
import { useOnline } from './useOnline';
import { useOpenNotice } from './useOpenNotice';

const PERMISSION_KEY = ['notification-permission'];

/** Whether the system lets the app notify. It is read again on coming back from the settings. */
export function useMayNotify(): boolean | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: mayNotify,
    staleTime: 0,
    meta: { persist: false },
  }).data;
}

function useLivePushes(listening: boolean): void {
  const { token } = useSession();
  const queries = useQueryClient();
  // Connecting afresh when the server is back spares the wait for the socket's next try.
  const online = useOnline();
  useEffect(() => {
    if (!listening || !online) return;
    const gateway = openPushGateway(token);
    let isOpen = true;
    gateway.onReceive((push) => {
      void queries.invalidateQueries();
      void announce(push);
    });
    gateway.onConnect(async () => {
      void queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
      const history = await fetchNotifications().catch(() => null);
      if (history && isOpen) await announceMissed(history.items);
    });
    void gateway.register();
    return () => {
      isOpen = false;
      gateway.close();
    };
  }, [listening, online, token, queries]);
}

function useLocalReminders(listening: boolean): void {
  const { data: schedule } = useQuery({
    queryKey: ['reminder-schedule'],
    queryFn: fetchSchedule,
    enabled: listening && SCHEDULE_ROOM > 0,
  });
  useEffect(() => {
    if (listening && schedule) void scheduleReminders(schedule);
  }, [listening, schedule]);
}

/** Shows pushes and schedules reminders while notifications are on and allowed, and opens taps. */
export function usePushes(): void {
  const queries = useQueryClient();
  const wanted = useSession().profile.notifications_enabled;
  const allowed = useMayNotify();
  const listening = wanted && allowed === true;
  const silenced = !wanted || allowed === false;

  useEffect(() => {
    if (wanted) void askToNotify().then((answer) => queries.setQueryData(PERMISSION_KEY, answer));
  }, [wanted, queries]);
  useEffect(() => {
    if (silenced) void stopAnnouncing();
  }, [silenced]);
  useLivePushes(listening);
  useLocalReminders(listening);

  const openNotice = useOpenNotice();
  const openTapped = useEffectEvent((push: Push) => void openNotice(push));
  useEffect(() => onTrayTap((push) => openTapped(push)), []);
}
