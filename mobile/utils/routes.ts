import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

export type TabRoutes = {
  Properties: undefined;
  MyUnit: { tenancyId: string } | undefined;
  RentLogs: undefined;
  Reminders: undefined;
  Profile: undefined;
};

declare global {
  /** Every pushed screen and its params. Each area adds its own in `navigation/`. */
  interface StackRoutes {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  }

  // eslint-disable-next-line @typescript-eslint/no-namespace -- how useNavigation() gets its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

export type Routes = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export type AreaScreens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
