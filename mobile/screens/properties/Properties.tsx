import { plural } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '../../components/common/BlankSlate';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenBody } from '../../components/common/ScreenBody';
import { TabScreen } from '../../components/common/TabScreen';
import { PropertyList } from '../../components/properties/PropertyList';
import { useProperties } from '../../hooks/useProperties';

export function Properties(): ReactElement {
  const navigation = useNavigation();
  const query = useProperties();
  const properties = query.data ?? [];
  const unitCount = properties.reduce((sum, { unit_count }) => sum + unit_count, 0);
  const counts = `${plural(properties.length, 'property', 'properties')} · ${plural(unitCount, 'unit')}`;
  const add = (): void => navigation.navigate('PropertyEditor', {});
  const deletedLink = (
    <PillButton
      variant="link"
      icon="trash-outline"
      label="Deleted"
      onPress={() => navigation.navigate('Deleted')}
    />
  );

  return (
    <TabScreen
      title="Properties"
      subtitle={properties.length > 0 ? counts : undefined}
      action={{ icon: 'add', label: 'Add property', onPress: add }}
      scroll={false}>
      <QueryView
        query={query}
        empty={
          <ScreenBody>
            <View className="my-auto">
              <BlankSlate
                icon="business-outline"
                title="Add your first property"
                message="Name it, then lay out its floors, flats, rooms and shutters."
                action={{ label: 'Get started', onPress: add }}
              />
              {deletedLink}
            </View>
          </ScreenBody>
        }>
        {(all) => <PropertyList properties={all} footer={deletedLink} />}
      </QueryView>
    </TabScreen>
  );
}
