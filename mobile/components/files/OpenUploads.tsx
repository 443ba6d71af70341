import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useOpenUploads } from '../../hooks/useUploads';
import { hideToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { RoundButton } from '../common/RoundButton';

/** A row for each upload that is on its way, or has failed and says why. */
export function OpenUploads({ parentId }: { parentId: string }): ReactElement[] {
  const { link } = usePalette();
  return useOpenUploads(parentId).map(({ id, file, failure, retry, dismiss }) => (
    <Card key={id} flush className="min-h-14 flex-row items-center gap-2 py-2 pl-4 pr-1">
      {failure ? (
        <Icon name="alert-circle" tone="danger" />
      ) : (
        <ActivityIndicator aria-hidden color={link} />
      )}
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1}>
          {file.name}
        </AppText>
        <AppText variant="detail" tone={failure ? 'danger' : 'muted'}>
          {failure?.message ?? 'Uploading…'}
        </AppText>
      </View>
      {failure?.transient && (
        <PillButton
          variant="link"
          label="Retry"
          onPress={() => {
            hideToast();
            retry();
          }}
        />
      )}
      {failure && <RoundButton icon="close" label={`Remove ${file.name}`} onPress={dismiss} />}
    </Card>
  ));
}
