import { capitalize, plural, type Property } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStoredProperty } from '../../hooks/useProperties';
import { AppText } from '../common/AppText';
import { BrandFill } from '../common/BrandFill';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { StatusPill } from '../common/StatusPill';
import { WithAside } from '../common/WithAside';

export const PropertyTile = memo(function PropertyTile({
  property,
}: {
  property: Property;
}): ReactElement {
  const navigation = useNavigation();
  const { id, name, address, unit_count, occupied_count, unit_types } = property;
  useStoredProperty(id);
  const vacant = unit_count - occupied_count;
  const types = unit_types.map((type) => (unit_count === 1 ? type : `${type}s`)).join(', ');
  return (
    <Card
      className="mb-3 gap-2"
      onPress={() => navigation.navigate('PropertyDetail', { propertyId: id })}>
      <WithAside
        aside={
          unit_count > 0 && (
            <StatusPill
              label={vacant ? `${vacant} vacant` : 'Full'}
              tone={vacant ? 'warn' : 'good'}
            />
          )
        }>
        <AppText variant="heading">{name}</AppText>
      </WithAside>
      {address ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="location-outline" size={16} tone="muted" />
          <AppText variant="detail" tone="muted" numberOfLines={1} className="flex-1">
            {address}
          </AppText>
        </View>
      ) : null}
      <View className="h-2 rounded-full bg-line">
        <View
          className="h-2 overflow-hidden rounded-full"
          style={{ width: `${(100 * occupied_count) / (unit_count || 1)}%` }}>
          <BrandFill />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong">
          {unit_count
            ? `${plural(unit_count, 'unit')} · ${occupied_count} occupied`
            : 'No units yet'}
        </AppText>
        <AppText variant="detail" tone="muted">
          {capitalize(types)}
        </AppText>
      </View>
    </Card>
  );
});
