import type { RentLog } from '@landlord-tenant/domain';
import pLimit from 'p-limit';
import { describeFailure, type Failure } from './failure';
import { uploadFile } from './files';
import { readKeptFile } from './keptFiles';
import { dropQueuedLog, markQueuedLog, readQueue, type QueuedLog } from './logQueue';
import { createLog } from './rentLogs';
import { currentSession } from './session';

/** These speak of the session or the moment, and say nothing about what was sent. */
const NO_VERDICT = [401, 408, 429];

function isVerdict({ transient, status = 0 }: Failure): boolean {
  return !transient && status >= 400 && status < 500 && !NO_VERDICT.includes(status);
}

const isSignedIn = (accountId: string): boolean => currentSession.get()?.profile.id === accountId;

// Apart, so that a photo on a slow line holds up no log.
const logsInTurn = pLimit(1);
const receiptsInTurn = pLimit(1);

interface Listeners {
  onSent: (log: RentLog) => void;
  onRefused: (entry: QueuedLog, failure: Failure) => void;
}

/** Sends the waiting logs in order, and stops at the first that gets no verdict. */
export function sendLogs(accountId: string, { onSent, onRefused }: Listeners): Promise<void> {
  return logsInTurn(async () => {
    for (const entry of await readQueue(accountId)) {
      if (!isSignedIn(accountId)) return;
      if (entry.stage !== 'waiting') continue;
      const { id, tenancy_id, fields, receipt } = entry;
      try {
        onSent(await createLog({ id, tenancy_id, ...fields }));
      } catch (error) {
        const failure = describeFailure(error);
        if (!isVerdict(failure)) return;
        const { code, message, status } = failure;
        const refusal = { code, message, status, fields: failure.fields };
        await markQueuedLog(accountId, id, { stage: 'refused', refusal });
        if (isSignedIn(accountId)) onRefused(entry, failure);
        continue;
      }
      if (receipt) await markQueuedLog(accountId, id, { stage: 'receipt' });
      else await dropQueuedLog(accountId, id);
    }
  });
}

/** Uploads the receipts of logs that have arrived. `onSettled` gets the reason if one was refused. */
export function sendReceipts(
  accountId: string,
  onSettled: (problem: string | null) => void
): Promise<void> {
  return receiptsInTurn(async () => {
    for (const { id, stage, receipt } of await readQueue(accountId)) {
      if (stage !== 'receipt' || !receipt) continue;
      const file = await readKeptFile(receipt);
      if (!isSignedIn(accountId)) return;
      let problem = file ? null : 'The photo is no longer on this device.';
      try {
        if (file) await uploadFile(receipt.key, { parent_type: 'rent_log', parent_id: id }, file);
      } catch (error) {
        const failure = describeFailure(error);
        if (!isVerdict(failure)) return;
        problem = failure.message;
      }
      await dropQueuedLog(accountId, id);
      if (isSignedIn(accountId)) onSettled(problem);
    }
  });
}
