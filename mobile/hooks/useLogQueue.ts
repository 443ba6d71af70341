import { formatDayRange, plural, rangeOf } from '@landlord-tenant/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useSession } from '../contexts/SessionContext';
import { cacheLog } from '../services/logCache';
import { logQueues, readQueue, type QueuedLog } from '../services/logQueue';
import { sendLogs, sendReceipts } from '../services/logSender';
import { showToast } from '../utils/toast';

const RETRY_MS = 20_000;
const NONE: QueuedLog[] = [];

export function useQueuedLogs(): QueuedLog[] {
  const accountId = useSession().profile.id;
  return useSyncExternalStore(logQueues.subscribe, () => logQueues.get()[accountId] ?? NONE);
}

/** Sends what is queued and reports on it, except on the log `quietId`, whose form does that. */
export function useSendQueue(): (quietId?: string) => Promise<void> {
  const accountId = useSession().profile.id;
  const queries = useQueryClient();
  const navigation = useNavigation();

  return async (quietId) => {
    const sent: string[] = [];
    const refused: QueuedLog[] = [];
    await sendLogs(accountId, {
      onSent(log) {
        cacheLog(queries, log);
        sent.push(log.id);
      },
      onRefused(entry, { message }) {
        refused.push(entry);
        if (entry.id === quietId) return;
        // Pushed, since navigating would hand it to a log form that is already open.
        const edit = StackActions.push('LogEditor', {
          tenancyId: entry.tenancy_id,
          queuedId: entry.id,
        });
        showToast({
          tone: 'danger',
          message: `The log for ${formatDayRange(rangeOf(entry.fields))} was not saved. ${message}`,
          action: { label: 'Edit', onPress: () => navigation.dispatch(edit) },
        });
      },
    });
    if (sent.length + refused.length > 0) void queries.invalidateQueries();
    if (!quietId && sent.length > 0 && refused.length === 0) {
      showToast({ message: `${plural(sent.length, 'waiting log')} sent` });
    }
    void sendReceipts(accountId, (problem) => {
      void queries.invalidateQueries({ queryKey: ['rent-logs'] });
      if (!problem) return;
      showToast({ tone: 'danger', message: `The log is saved, but not its receipt. ${problem}` });
    });
  };
}

/** Sends the queue at launch, on reconnecting, on coming to the front, and while anything waits. */
export function useQueueSender(): void {
  const accountId = useSession().profile.id;
  const hasWork = useQueuedLogs().some(({ stage }) => stage !== 'refused');
  const send = useSendQueue();
  const trySending = useEffectEvent(() => {
    if (onlineManager.isOnline()) void send();
  });

  useEffect(() => {
    void readQueue(accountId);
    trySending();
    const stops = [onlineManager, focusManager].map((news) => news.subscribe(() => trySending()));
    return () => stops.forEach((stop) => stop());
  }, [accountId]);

  useEffect(() => {
    if (!hasWork) return;
    const timer = setInterval(() => trySending(), RETRY_MS);
    return () => clearInterval(timer);
  }, [hasWork]);
}
