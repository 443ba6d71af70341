import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { BrandFill } from '../../components/common/BrandFill';
import { Card } from '../../components/common/Card';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { MenuRow } from '../../components/common/MenuRow';
import { PillButton } from '../../components/common/PillButton';
import { StatusBarOnBrand } from '../../components/common/StatusBarOnBrand';
import { StatusPill } from '../../components/common/StatusPill';
import { NotificationSwitch } from '../../components/reminders/NotificationSwitch';
import { useSession } from '../../contexts/SessionContext';
import { useQueuedLogs } from '../../hooks/useLogQueue';
import { signOut, switchRole } from '../../services/accounts';
import { confirm } from '../../utils/confirm';

async function askToSignOut(hasUnsent: boolean): Promise<void> {
  const unsent = hasUnsent
    ? ' Logs that are not sent yet are kept until you sign in here again.'
    : '';
  const sure = await confirm({
    title: 'Sign out?',
    message: `Your records stay on the server. The copy on this device is removed.${unsent}`,
    confirmLabel: 'Sign out',
  });
  if (sure) await signOut();
}

export function ProfileTab(): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { profile } = useSession();
  const hasUnsent = useQueuedLogs().length > 0;
  const isLandlord = profile.active_role === 'landlord';
  const otherRole = isLandlord ? 'tenant' : 'landlord';

  return (
    <View className="flex-1">
      <StatusBarOnBrand />
      <View style={{ height: top }}>
        <BrandFill />
      </View>
      <ConnectionBanner />
      <ScrollView>
        <View className="bg-brand px-6 pb-16 pt-5">
          <BrandFill />
          <AppText role="heading" variant="display" tone="on-brand">
            Profile
          </AppText>
        </View>
        <View className="-mt-12 gap-4 px-6 pb-6">
          <View className="items-center gap-1">
            <View className="rounded-full bg-page p-1">
              <Avatar name={profile.display_name} size={88} />
            </View>
            <AppText variant="title" className="max-w-full text-center">
              {profile.display_name}
            </AppText>
            <AppText variant="detail" tone="muted" className="mb-1 max-w-full text-center">
              {profile.email}
            </AppText>
            <StatusPill tone="link" label={isLandlord ? 'Landlord' : 'Tenant'} />
          </View>
          <Card flush>
            <MenuRow
              chevron
              icon="person-outline"
              label="Name and phone"
              detail={profile.phone ?? 'No phone number'}
              onPress={() => navigation.navigate('ProfileEditor')}
            />
            <NotificationSwitch />
            <MenuRow
              icon="log-out-outline"
              label="Sign out"
              onPress={() => askToSignOut(hasUnsent)}
            />
            <DeleteAccountRow />
          </Card>
          <PillButton
            icon="swap-horizontal"
            label={`Switch to ${otherRole}`}
            onPress={() => switchRole(otherRole)}
          />
        </View>
      </ScrollView>
    </View>
  );
}
