import type { FileRecord } from '@landlord-tenant/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { usePhoto } from '../../hooks/useFiles';
import { FileSheet } from './FileSheet';
import { FileTile } from './FileTile';

function PhotoTile({
  id,
  ...tile
}: { id: string } & ComponentProps<typeof FileTile>): ReactElement {
  return <FileTile {...tile} picture={usePhoto(id).data} />;
}

interface Props {
  file: FileRecord;
  readOnly?: boolean;
}

export function StoredFileTile({ file, readOnly }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const marked = file.shared_with_tenant && !readOnly;
  const tile = {
    kind: file.kind,
    caption: file.name,
    label: marked ? `${file.name}, shared with tenant` : file.name,
    badge: marked ? ('people' as const) : undefined,
    onPress: () => setOpen(true),
  };
  return (
    <>
      {file.kind === 'photo' ? <PhotoTile id={file.id} {...tile} /> : <FileTile {...tile} />}
      {open && <FileSheet file={file} readOnly={readOnly} onClose={() => setOpen(false)} />}
    </>
  );
}
