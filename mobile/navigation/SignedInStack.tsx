import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import type { AreaScreens, Routes } from '../utils/routes';
import { accountScreens } from './accountScreens';
import { BackgroundWork } from './BackgroundWork';
import { DETACHES_COVERED_SCREENS } from './coveredScreens';
import { invoiceScreens } from './invoiceScreens';
import { linkingScreens } from './linkingScreens';
import { propertyScreens } from './propertyScreens';
import { rentScreens } from './rentScreens';
import { RoleTabs } from './RoleTabs';
import { inScene } from './Scene';
import { unitScreens } from './unitScreens';

const Stack = createStackNavigator<Routes>();

const SCREENS: AreaScreens = {
  Tabs: RoleTabs,
  ...accountScreens,
  ...propertyScreens,
  ...unitScreens,
  ...rentScreens,
  ...linkingScreens,
  ...invoiceScreens,
};

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  detachPreviousScreen: DETACHES_COVERED_SCREENS,
};

export function SignedInStack(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={inScene}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
      <BackgroundWork />
    </>
  );
}
