import { useState, type ReactElement } from 'react';
import type { LocalFile } from '../../utils/localFile';
import { FileChooser } from './FileChooser';
import { FileTile } from './FileTile';

const TITLE = 'Add a photo or document';

export function AddFileTile({ onChoose }: { onChoose: (file: LocalFile) => void }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <FileTile kind="add" caption="Add" label={TITLE} onPress={() => setChoosing(true)} />
      <FileChooser
        title={TITLE}
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChoose={onChoose}
      />
    </>
  );
}
