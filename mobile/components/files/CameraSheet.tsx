import { formatDay } from '@landlord-tenant/domain';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PHOTO_QUALITY } from '../../services/pickers';
import { today } from '../../utils/device';
import type { LocalFile } from '../../utils/localFile';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';

interface Props {
  onTake: (photo: LocalFile) => void;
  onClose: () => void;
}

export function CameraSheet({ onTake, onClose }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [stage, setStage] = useState<'starting' | 'ready' | 'taking' | 'failed'>('starting');

  async function take(): Promise<void> {
    setStage('taking');
    const photo = await camera.current
      ?.takePictureAsync({ quality: PHOTO_QUALITY, imageType: 'jpg' })
      .catch(() => undefined);
    if (!photo) return setStage('failed');
    onClose();
    onTake({ uri: photo.uri, name: `Photo ${formatDay(today())}.jpg`, mime: 'image/jpeg' });
  }

  return (
    <Sheet
      title="Camera"
      onClose={onClose}
      footer={
        <PillButton
          icon="camera-outline"
          label="Take photo"
          disabled={stage === 'starting' || stage === 'failed'}
          busy={stage === 'taking'}
          onPress={take}
        />
      }>
      {stage === 'failed' ? (
        <AppText role="alert" tone="danger">
          The camera did not work. Close this and try again, or choose from the library.
        </AppText>
      ) : (
        <View className="aspect-[3/4] w-full max-w-sm self-center overflow-hidden rounded-2xl bg-card">
          <CameraView
            ref={camera}
            style={{ flex: 1 }}
            onCameraReady={() => setStage('ready')}
            onMountError={() => setStage('failed')}
          />
        </View>
      )}
    </Sheet>
  );
}
