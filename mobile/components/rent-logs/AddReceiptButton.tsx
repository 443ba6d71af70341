import { useState, type ReactElement } from 'react';
import type { LocalFile } from '../../utils/localFile';
import { PillButton } from '../common/PillButton';
import { FileChooser } from '../files/FileChooser';

interface Props {
  onChoose: (photo: LocalFile) => void;
  busy?: boolean;
}

export function AddReceiptButton({ onChoose, busy }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PillButton
        variant="link"
        icon="camera-outline"
        label="Attach a receipt"
        className="self-start"
        busy={busy}
        onPress={() => setChoosing(true)}
      />
      <FileChooser
        photosOnly
        title="Receipt"
        visible={choosing}
        onChoose={onChoose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
