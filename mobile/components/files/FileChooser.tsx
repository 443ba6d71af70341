import { useState, type ReactElement } from 'react';
import { describeFailure } from '../../services/failure';
import { askForCamera, checkSize, pickFromFiles, pickFromLibrary } from '../../services/pickers';
import type { LocalFile } from '../../utils/localFile';
import { showToast } from '../../utils/toast';
import type { MenuEntry } from '../common/MenuRow';
import { MenuSheet } from '../common/MenuSheet';
import { CameraSheet } from './CameraSheet';

interface Props {
  title: string;
  /** Keep the chooser mounted: the camera opens after its menu has closed. */
  visible: boolean;
  onClose: () => void;
  onChoose: (file: LocalFile) => void;
  photosOnly?: boolean;
}

/** Offers the camera, the library and files. It shows its own refusals. */
export function FileChooser({ onChoose, photosOnly, ...menu }: Props): ReactElement {
  const [cameraOpen, setCameraOpen] = useState(false);

  async function accept(picking: LocalFile | Promise<LocalFile | null>): Promise<void> {
    try {
      const file = await picking;
      if (!file) return;
      await checkSize(file);
      onChoose(file);
    } catch (error) {
      showToast({ tone: 'danger', message: describeFailure(error).message });
    }
  }

  const photoSources: MenuEntry[] = [
    {
      icon: 'camera-outline',
      label: 'Take a photo',
      onPress: async () => setCameraOpen(await askForCamera()),
    },
    {
      icon: 'images-outline',
      label: 'Choose from library',
      onPress: () => accept(pickFromLibrary()),
    },
  ];
  const files: MenuEntry = {
    icon: 'document-outline',
    label: 'Choose a file',
    detail: 'An image or a PDF, up to 10 MB',
    onPress: () => accept(pickFromFiles()),
  };

  return (
    <>
      <MenuSheet {...menu} items={photosOnly ? photoSources : [...photoSources, files]} />
      {cameraOpen && <CameraSheet onTake={accept} onClose={() => setCameraOpen(false)} />}
    </>
  );
}
