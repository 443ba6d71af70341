import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { ConnectionBanner } from './ConnectionBanner';
import { RoundButton, type IconAction } from './RoundButton';
import { ScreenBody, type BodyProps } from './ScreenBody';

interface Props extends BodyProps {
  title: string;
  subtitle?: string;
  action?: IconAction;
}

export function TabScreen({ title, subtitle, action, ...body }: Props): ReactElement {
  return (
    <View className="flex-1" style={{ paddingTop: useSafeAreaInsets().top }}>
      <ConnectionBanner />
      <View className="flex-row items-center gap-3 px-6 pt-5">
        <View className="flex-1">
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action && <RoundButton variant="primary" {...action} />}
      </View>
      <ScreenBody {...body} />
    </View>
  );
}
