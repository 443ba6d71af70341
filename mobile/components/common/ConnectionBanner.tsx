import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ConnectionBanner(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-warn-tint px-6 py-1.5">
      <Icon name="cloud-offline-outline" size={16} tone="warn" />
      <AppText variant="label" tone="warn">
        Offline
      </AppText>
    </View>
  );
}
