import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { Failure } from '../services/failure';
import { keepFile } from '../services/keptFiles';
import { cacheLog } from '../services/logCache';
import { dropQueuedLog, enqueueLog, readQueue } from '../services/logQueue';
import { resubmitLog } from '../services/rentLogs';
import type { CheckedLog } from '../utils/logForm';
import { showToast } from '../utils/toast';
import type { LogFormState, LogSubject } from './useLogForm';
import { useSendQueue } from './useLogQueue';
import { useSave } from './useSave';

const SAVED = { landlord: 'Rent logged', tenant: 'Sent to your landlord to confirm' };
const QUEUED = 'Saved on this device. It will be sent once the server can be reached.';

/** A new log is stored in the queue before it is sent, so that closing the app can't lose it. */
export function useSaveLog(
  { tenancy, purpose, refused }: LogSubject,
  { id, form }: LogFormState
): ReturnType<typeof useSave> {
  const accountId = useSession().profile.id;
  const navigation = useNavigation();
  const queries = useQueryClient();
  const sendQueue = useSendQueue();

  async function resubmit({ fields }: CheckedLog): Promise<boolean> {
    cacheLog(queries, await resubmitLog(id, fields));
    return true;
  }

  async function queueAndSend({ fields, priced, receipt }: CheckedLog): Promise<boolean> {
    const { role, unit_name, property_name, tenant_name } = tenancy;
    await enqueueLog(accountId, {
      ...{ id, tenancy_id: tenancy.id, role, unit_name, property_name, tenant_name, fields },
      currency: priced.currency,
      amount_due: priced.total,
      receipt: receipt && 'uri' in receipt ? await keepFile(receipt) : receipt,
      stage: 'waiting',
    });
    if (onlineManager.isOnline()) await sendQueue(id);
    const entry = (await readQueue(accountId)).find((queued) => queued.id === id);
    if (!entry?.refusal) return entry?.stage !== 'waiting';
    // An open form holds what was typed, so the list needs no copy of it.
    if (!refused && navigation.isFocused()) await dropQueuedLog(accountId, id);
    const { code, message, status, fields: messages } = entry.refusal;
    throw new Failure(code, message, status, messages);
  }

  return useSave(form, {
    send: purpose === 'resubmit' ? resubmit : queueAndSend,
    onDone(arrived) {
      showToast(arrived ? { message: SAVED[tenancy.role] } : { tone: 'link', message: QUEUED });
      navigation.goBack();
    },
    refresh: purpose === 'resubmit' ? undefined : [],
  });
}
