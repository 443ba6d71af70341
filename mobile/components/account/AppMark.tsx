import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AppText } from '../common/AppText';

export function AppMark(): ReactElement {
  return (
    <View className="mb-2 flex-row items-center gap-3">
      <View aria-hidden className="overflow-hidden rounded-2xl">
        <Image source={require('../../assets/favicon.png')} style={{ width: 56, height: 56 }} />
      </View>
      <AppText variant="heading" tone="link" className="flex-1">
        Landlord Tenant
      </AppText>
    </View>
  );
}
