import type { InvitePreview } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { UNIT_ICONS } from '../units/unitIcons';

interface Props {
  unit: InvitePreview;
  address?: string | null;
}

/** Names a unit and its property to a tenant. */
export function UnitHeading({ unit, address }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar icon={UNIT_ICONS[unit.unit_type]} size={48} />
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {unit.unit_name}
        </AppText>
        <AppText variant="detail" tone="muted">
          {[unit.property_name, address].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}
