import { zodResolver } from '@hookform/resolvers/zod';
import { logRejectionSchema, type RentLog } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSave } from '../../hooks/useSave';
import { rejectLog } from '../../services/rentLogs';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface Props {
  logId: string;
  onRejected: (log: RentLog) => void;
  onClose: () => void;
}

export function RejectSheet({ logId, onRejected, onClose }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(logRejectionSchema),
    defaultValues: { reason: '' },
  });
  const save = useSave(form, {
    send: ({ reason }) => rejectLog(logId, reason),
    onDone(log) {
      onClose();
      onRejected(log);
    },
  });
  return (
    <Sheet
      title="Reject this log"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <PillButton variant="danger" label="Reject log" busy={save.busy} onPress={save.submit} />
      }>
      <TextField
        required
        multiline
        autoFocus
        control={form.control}
        name="reason"
        label="Reason"
        hint="The tenant sees this, and can edit the log and send it again."
      />
    </Sheet>
  );
}
