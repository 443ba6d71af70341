import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSession } from '../contexts/SessionContext';
import { ProfileTab } from '../screens/account/ProfileTab';
import { MyUnit } from '../screens/linking/MyUnit';
import { Properties } from '../screens/properties/Properties';
import { Reminders } from '../screens/reminders/Reminders';
import { RentLogs } from '../screens/rent-logs/RentLogs';
import type { TabRoutes } from '../utils/routes';
import { inScene } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function RoleTabs(): ReactElement {
  const role = useSession().profile.active_role;
  const home = role === 'landlord' ? 'Properties' : 'MyUnit';
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={inScene}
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
