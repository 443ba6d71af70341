import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '../contexts/SessionContext';
import { ProfileTab } from '../screens/account/ProfileTab';
import { MyUnit } from '../screens/linking/MyUnit';
import { Properties } from '../screens/properties/Properties';
import { Reminders } from '../screens/reminders/Reminders';
import { RentLogs } from '../screens/rent-logs/RentLogs';
import type { TabRoutes } from '../utils/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** A browser keeps the other tabs on the page, where the keyboard would reach them. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const inFront = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View className={inFront ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function RoleTabs(): ReactElement {
  const role = useSession().profile.active_role;
  const home = role === 'landlord' ? 'Properties' : 'MyUnit';
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name={home} component={role === 'landlord' ? Properties : MyUnit} />
      {/* A new key for each role drops the other role's filters and scroll positions. */}
      <Tab.Group navigationKey={home}>
        <Tab.Screen name="RentLogs" component={RentLogs} />
        <Tab.Screen name="Reminders" component={Reminders} />
        <Tab.Screen name="Profile" component={ProfileTab} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
