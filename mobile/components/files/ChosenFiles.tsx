import type { ReactElement } from 'react';
import type { LocalFile } from '../../utils/localFile';
import { FieldFrame } from '../common/FieldFrame';
import { AddFileTile } from './AddFileTile';
import { FileTile, TileGrid } from './FileTile';

interface Props {
  files: LocalFile[];
  onChange: (files: LocalFile[]) => void;
}

/** Files for a record that does not exist yet. */
export function ChosenFiles({ files, onChange }: Props): ReactElement {
  return (
    <FieldFrame label="Documents" hint="Uploaded when you save. Only you can see them.">
      <TileGrid>
        {files.map((file) => {
          const isPhoto = file.mime.startsWith('image/');
          return (
            <FileTile
              key={file.uri}
              kind={isPhoto ? 'photo' : 'document'}
              caption={file.name}
              label={`Remove ${file.name}`}
              picture={isPhoto ? file.uri : undefined}
              badge="close"
              onPress={() => onChange(files.filter((other) => other !== file))}
            />
          );
        })}
        <AddFileTile onChoose={(file) => onChange([...files, file])} />
      </TileGrid>
    </FieldFrame>
  );
}
