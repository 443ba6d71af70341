import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { BrandFill } from './BrandFill';
import { ConnectionBanner } from './ConnectionBanner';
import { RoundButton, type IconAction } from './RoundButton';
import { ScreenBody, type BodyProps } from './ScreenBody';
import { StatusBarOnBrand } from './StatusBarOnBrand';

interface Props extends BodyProps {
  title: string;
  actions?: IconAction[];
  /** The buttons of the bottom bar. */
  footer?: ReactNode;
  /** Replaces going back, as when leaving a selection. */
  onBack?: () => void;
}

export function PushedScreen({
  title,
  actions = [],
  footer,
  onBack,
  ...body
}: Props): ReactElement {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <StatusBarOnBrand />
      <View
        className="flex-row items-center gap-2.5 bg-brand px-4 pb-3"
        style={{ paddingTop: top + 12 }}>
        <BrandFill />
        <RoundButton
          variant="glass"
          icon="arrow-back"
          label="Back"
          onPress={onBack ?? navigation.goBack}
        />
        <AppText
          role="heading"
          variant="title"
          tone="on-brand"
          numberOfLines={2}
          className="flex-1">
          {title}
        </AppText>
        {actions.map((action) => (
          <RoundButton key={action.label} variant="glass" {...action} />
        ))}
      </View>
      <ConnectionBanner />
      <ScreenBody {...body} />
      {footer ? (
        <View className="border-t border-line bg-page px-6 py-3">
          <ActionBar>{footer}</ActionBar>
        </View>
      ) : null}
      <View style={{ height: bottom }} />
    </AboveKeyboard>
  );
}
