import { capitalize, type SearchHit } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { StatusPill } from '../common/StatusPill';
import { WithAside } from '../common/WithAside';
import { UNIT_ICONS } from '../units/unitIcons';

export const SearchHitTile = memo(function SearchHitTile({
  hit,
}: {
  hit: SearchHit;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      className="mb-3 flex-row items-center gap-3"
      onPress={() =>
        navigation.navigate('UnitDetail', { propertyId: hit.property_id, unitId: hit.unit_id })
      }>
      <Avatar icon={UNIT_ICONS[hit.unit_type]} />
      <View className="flex-1">
        <WithAside
          aside={
            hit.tenant_name !== null && <StatusPill label={capitalize(hit.status)} tone="good" />
          }>
          <AppText variant="strong">{hit.unit_name}</AppText>
          <AppText variant="detail" tone="muted">
            {[hit.property_name, hit.tenant_name].filter(Boolean).join(' · ')}
          </AppText>
        </WithAside>
      </View>
    </Card>
  );
});
