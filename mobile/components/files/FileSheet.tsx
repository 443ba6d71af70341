import type { FileRecord } from '@landlord-tenant/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { filesKey } from '../../hooks/useFiles';
import { deleteFile, openPdf, shareWithTenant } from '../../services/files';
import { confirm } from '../../utils/confirm';
import { dayOfTimestamp } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { StoredPhoto } from './StoredPhoto';

interface Props {
  file: FileRecord;
  readOnly?: boolean;
  onClose: () => void;
}

function describeSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} kB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function FileSheet({ file, readOnly, onClose }: Props): ReactElement {
  const queries = useQueryClient();
  const open = useAction({ send: () => openPdf(file), refresh: [] });
  const remove = useAction({
    send: () => deleteFile(file.id),
    onDone: onClose,
    refresh: [filesKey(file)],
  });
  const share = useAction({
    async send(shared: boolean) {
      const changed = await shareWithTenant(file.id, shared);
      queries.setQueryData<FileRecord[]>(filesKey(file), (files) =>
        files?.map((other) => (other.id === changed.id ? changed : other))
      );
    },
    refresh: [],
  });

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: 'Delete this file?',
      message: `${file.name} will be gone for good.`,
      confirmLabel: 'Delete file',
      danger: true,
    });
    if (sure) await remove.run();
  }

  return (
    <Sheet
      title={file.name}
      onClose={onClose}
      footer={
        <>
          {!readOnly && (
            <PillButton variant="danger" label="Delete" busy={remove.busy} onPress={askToDelete} />
          )}
          {file.kind === 'document' && (
            <PillButton label="Open PDF" busy={open.busy} onPress={open.run} />
          )}
        </>
      }>
      <AppText variant="detail" tone="muted">
        {describeSize(file.size_bytes)} · added {dayOfTimestamp(file.created_at)}
      </AppText>
      {file.kind === 'photo' && <StoredPhoto fileId={file.id} label={file.name} />}
      {!readOnly && (
        <SwitchRow
          label="Shared with tenant"
          detail={file.shared_with_tenant ? 'A linked tenant can open it.' : 'Only you can see it.'}
          value={share.busy ? !file.shared_with_tenant : file.shared_with_tenant}
          onChange={share.run}
        />
      )}
    </Sheet>
  );
}
