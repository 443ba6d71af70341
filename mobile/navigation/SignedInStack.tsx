import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import type { AreaScreens, Routes } from '../utils/routes';
import { accountScreens } from './accountScreens';
import { BackgroundWork } from './BackgroundWork';
import { invoiceScreens } from './invoiceScreens';
import { linkingScreens } from './linkingScreens';
import { propertyScreens } from './propertyScreens';
import { rentScreens } from './rentScreens';
import { RoleTabs } from './RoleTabs';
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

export function SignedInStack(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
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
