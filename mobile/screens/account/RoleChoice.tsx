import type { Role } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { EntryScreen } from '../../components/account/EntryScreen';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { PillButton } from '../../components/common/PillButton';
import { useAction } from '../../hooks/useAction';
import { changeProfile, signOut } from '../../services/accounts';

const ROLES = [
  {
    role: 'landlord',
    icon: 'business-outline',
    title: 'I manage property',
    detail: 'Set up units, rent terms and tenants.',
  },
  {
    role: 'tenant',
    icon: 'key-outline',
    title: 'I rent',
    detail: 'Link to your unit and log what you pay.',
  },
] as const;

export function RoleChoice(): ReactElement {
  const choose = useAction({
    send: (role: Role) => changeProfile({ active_role: role }),
    refresh: [],
  });
  return (
    <EntryScreen title="What brings you here?" subtitle="You can switch at any time in Profile.">
      {ROLES.map(({ role, icon, title, detail }) => (
        <Card key={role} onPress={() => choose.run(role)} className="flex-row items-center gap-4">
          <Avatar icon={icon} size={56} />
          <View className="flex-1">
            <AppText variant="heading">{title}</AppText>
            <AppText variant="detail" tone="muted">
              {detail}
            </AppText>
          </View>
          <Icon name="chevron-forward" tone="muted" />
        </Card>
      ))}
      <View className="min-h-11 justify-center">
        {choose.busy ? (
          <ActivityIndicator aria-label="Saving" className="text-link" />
        ) : (
          <PillButton variant="link" label="Sign out" onPress={signOut} />
        )}
      </View>
    </EntryScreen>
  );
}
