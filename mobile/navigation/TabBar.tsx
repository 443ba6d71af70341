import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { BrandIcon } from '../components/common/BrandIcon';
import { Icon } from '../components/common/Icon';
import type { TabRoutes } from '../utils/routes';

const TABS = {
  Properties: { label: 'Properties', icon: 'business' },
  MyUnit: { label: 'My unit', icon: 'home' },
  RentLogs: { label: 'Rent logs', icon: 'receipt' },
  Reminders: { label: 'Reminders', icon: 'notifications' },
  Profile: { label: 'Profile', icon: 'person' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-page px-2"
      style={{ paddingBottom: insets.bottom }}>
      {state.routes.map(({ key, name }, index) => {
        const { label, icon } = TABS[name as keyof TabRoutes];
        const selected = index === state.index;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pb-2 pt-2.5 active:opacity-60">
            {selected ? (
              <BrandIcon name={icon} size={24} />
            ) : (
              <Icon name={`${icon}-outline`} size={24} tone="muted" />
            )}
            <AppText
              variant={selected ? 'badge' : 'caption'}
              tone={selected ? 'link' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
