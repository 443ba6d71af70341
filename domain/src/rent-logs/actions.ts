import type { RentLog } from '../schemas/rent-logs';
import { leftToPay, type LedgerEntry } from './ledger';
import { openCorrection } from './price-log';

export interface LogActions {
  /** Confirm or reject. */
  review: boolean;
  resubmit: boolean;
  correct: boolean;
  addInstalment: boolean;
  attachReceipt: boolean;
  /** A tenant may swap the receipt until the log is confirmed. */
  removeReceipt: boolean;
}

/** Once a tenancy has ended, its tenant can only read. */
export function mayLogRent(role: RentLog['role'], state: RentLog['tenancy_state']): boolean {
  return role === 'landlord' || state === 'active';
}

/** What the reader may do with a log, given the other logs of its tenancy. */
export function logActions(log: RentLog, logs: readonly LedgerEntry[] = []): LogActions {
  const isLandlord = log.role === 'landlord';
  const mayWrite = mayLogRent(log.role, log.tenancy_state);
  const isConfirmed = log.status === 'confirmed';
  const correct = mayWrite && isConfirmed && !log.superseded_by && !openCorrection(logs, log.id);
  return {
    review: isLandlord && log.status === 'pending',
    resubmit: mayWrite && !isLandlord && log.status === 'rejected',
    correct,
    addInstalment: correct && leftToPay(log) !== '0.00',
    attachReceipt: mayWrite && !log.receipt_file_id,
    removeReceipt: mayWrite && !isLandlord && !isConfirmed && !!log.receipt_file_id,
  };
}
