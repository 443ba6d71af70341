import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { usePhoto } from '../../hooks/useFiles';
import { QueryView } from '../common/QueryView';

/** The whole of a photo from the server, with its loading and error states. */
export function StoredPhoto({ fileId, label }: { fileId: string; label: string }): ReactElement {
  return (
    <QueryView query={usePhoto(fileId)}>
      {(uri) => (
        <View className="h-96 overflow-hidden rounded-2xl bg-card">
          <Image
            accessibilityLabel={label}
            accessible
            source={{ uri }}
            resizeMode="contain"
            className="flex-1"
          />
        </View>
      )}
    </QueryView>
  );
}
