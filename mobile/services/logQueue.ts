import type { FieldMessages, LogFields, RentLog, TenancyNames } from '@landlord-tenant/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { KeptFile } from '../utils/localFile';
import { createStore } from '../utils/store';
import { discardKeptFile } from './keptFiles';

/** Stored on the phone. A change of shape needs a new `FORMAT`, and a way to carry old queues over. */
export interface QueuedLog
  extends TenancyNames, Pick<RentLog, 'id' | 'tenancy_id' | 'role' | 'currency' | 'amount_due'> {
  fields: Pick<RentLog, keyof LogFields>;
  receipt: KeptFile | null;
  /** At `receipt`, the server has the log and only its photo is left to send. */
  stage: 'waiting' | 'refused' | 'receipt';
  refusal?: { code: string; message: string; status?: number; fields?: FieldMessages };
}

const FORMAT = 1;

const keyOf = (accountId: string): string => `log-queue:${FORMAT}:${accountId}`;

/** The queues read so far, by account, each oldest first. */
export const logQueues = createStore<Record<string, QueuedLog[]>>({});

const inTurn = pLimit(1);

/** Starts from storage each time, since another browser tab may have written there. */
function changeQueue(
  accountId: string,
  change: (queue: QueuedLog[]) => QueuedLog[]
): Promise<QueuedLog[]> {
  return inTurn(async () => {
    const before: QueuedLog[] = JSON.parse((await AsyncStorage.getItem(keyOf(accountId))) ?? '[]');
    const after = change(before);
    if (after !== before) {
      if (after.length > 0) await AsyncStorage.setItem(keyOf(accountId), JSON.stringify(after));
      else await AsyncStorage.removeItem(keyOf(accountId));
    }
    if (JSON.stringify(after) !== JSON.stringify(logQueues.get()[accountId])) {
      logQueues.set({ ...logQueues.get(), [accountId]: after });
    }
    for (const { receipt } of before) {
      const isWanted = after.some((entry) => entry.receipt?.key === receipt?.key);
      if (receipt && !isWanted) await discardKeptFile(receipt);
    }
    return after;
  });
}

export function readQueue(accountId: string): Promise<QueuedLog[]> {
  return changeQueue(accountId, (queue) => queue);
}

/** Adds a log at the end, in place of any earlier try with its id. */
export async function enqueueLog(accountId: string, log: QueuedLog): Promise<void> {
  await changeQueue(accountId, (queue) => [...queue.filter(({ id }) => id !== log.id), log]);
}

export async function markQueuedLog(
  accountId: string,
  id: string,
  mark: Pick<QueuedLog, 'stage' | 'refusal'>
): Promise<void> {
  await changeQueue(accountId, (queue) =>
    queue.map((entry) => (entry.id === id ? { ...entry, ...mark } : entry))
  );
}

export async function dropQueuedLog(accountId: string, id: string): Promise<void> {
  await changeQueue(accountId, (queue) => queue.filter((entry) => entry.id !== id));
}

/** For a deleted account. Signing out keeps the queue, for when its owner is back. */
export async function clearQueue(accountId: string): Promise<void> {
  await changeQueue(accountId, () => []);
}
