import { logActions, type RentLog } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useQueuedLogs } from '../../hooks/useLogQueue';
import { deleteFile, uploadFile } from '../../services/files';
import { confirm } from '../../utils/confirm';
import type { LocalFile } from '../../utils/localFile';
import { Callout } from '../common/Callout';
import { SectionHeading } from '../common/SectionHeading';
import { StoredPhoto } from '../files/StoredPhoto';
import { AddReceiptButton } from './AddReceiptButton';

/** The receipt of a log that the server has, or the way to attach one. */
export function LogReceipt({ log }: { log: RentLog }): ReactElement | null {
  const { attachReceipt, removeReceipt } = logActions(log);
  const isQueued = useQueuedLogs().some(({ id, receipt }) => id === log.id && receipt);
  const attach = useAction({
    send: (photo: LocalFile, newId) =>
      uploadFile(newId(photo.uri), { parent_type: 'rent_log', parent_id: log.id }, photo),
    refresh: [['rent-logs']],
  });
  const remove = useAction({ send: deleteFile, refresh: [['rent-logs']] });

  const fileId = log.receipt_file_id;
  if (!fileId) {
    if (isQueued) return <Callout tone="link" message="The receipt is waiting to be sent." />;
    return attachReceipt ? <AddReceiptButton busy={attach.busy} onChoose={attach.run} /> : null;
  }

  const askToRemove = async (): Promise<void> => {
    const question = { title: 'Remove the receipt?', confirmLabel: 'Remove', danger: true };
    if (await confirm(question)) await remove.run(fileId);
  };
  return (
    <>
      <SectionHeading
        title="Receipt"
        link={removeReceipt ? { label: 'Remove', onPress: askToRemove } : undefined}
      />
      <StoredPhoto fileId={fileId} label="Photo of the receipt" />
    </>
  );
}
