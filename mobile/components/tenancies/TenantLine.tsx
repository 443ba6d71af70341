import { formatDay, formatDayRange, type Tenancy } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { today } from '../../utils/device';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';

function describeDates({ start_date, end_date, ended_at }: Tenancy): string {
  if (ended_at) return formatDayRange({ start: start_date, end: ended_at });
  const since = `${start_date > today() ? 'From' : 'Since'} ${formatDay(start_date)}`;
  return end_date ? `${since} · lease to ${formatDay(end_date)}` : since;
}

/** A tenant's name and dates, which open the tenancy. */
export function TenantLine({ tenancy }: { tenancy: Tenancy }): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TenancyRecord', { tenancyId: tenancy.id })}
      className="min-h-14 flex-row items-center gap-2.5 py-2 active:opacity-60">
      <Avatar name={tenancy.tenant_name} />
      <View className="flex-1">
        <AppText variant="strong">{tenancy.tenant_name}</AppText>
        <AppText variant="detail" tone="muted">
          {describeDates(tenancy)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Pressable>
  );
}
