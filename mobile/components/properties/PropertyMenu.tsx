import {
  plural,
  tenancyInTheWay,
  type Property,
  type PropertyWithUnits,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { PROPERTIES_KEY } from '../../hooks/useProperties';
import { deleteProperty, restoreProperty } from '../../services/properties';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import { MenuSheet } from '../common/MenuSheet';

interface Props {
  property: PropertyWithUnits;
  visible: boolean;
  onClose: () => void;
  onReorder: () => void;
}

export function PropertyMenu({ property, onReorder, ...sheet }: Props): ReactElement {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const { id: propertyId, name } = property;
  const undo = useAction({ send: () => restoreProperty(propertyId) });
  const remove = useAction({
    send: () => deleteProperty(propertyId),
    refresh: [PROPERTIES_KEY, ['deleted']],
    onDone() {
      queries.setQueryData<Property[]>(PROPERTIES_KEY, (all) =>
        all?.filter(({ id }) => id !== propertyId)
      );
      navigation.goBack();
      showToast({
        message: `Deleted ${name}.`,
        action: { label: 'Undo', onPress: () => void undo.run() },
      });
    },
  });

  async function askToDelete(): Promise<void> {
    const occupied = property.units.find(({ tenancy }) => tenancy);
    if (occupied) {
      return showToast({
        tone: 'danger',
        message: tenancyInTheWay(occupied, `delete ${name}`).message,
      });
    }
    const sure = await confirm({
      title: `Delete ${name}?`,
      message: `It moves to Deleted with its ${plural(property.unit_count, 'unit')} and their history, and can be restored from there.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (sure) await remove.run();
  }

  return (
    <MenuSheet
      title={name}
      {...sheet}
      items={[
        {
          icon: 'create-outline',
          label: 'Edit property',
          onPress: () => navigation.navigate('PropertyEditor', { propertyId }),
        },
        ...(property.floors.length > 1
          ? [{ icon: 'swap-vertical' as const, label: 'Reorder floors', onPress: onReorder }]
          : []),
        {
          icon: 'copy-outline',
          label: 'Copy to a new property',
          onPress: () => navigation.navigate('PropertyEditor', { propertyId, copy: true }),
        },
        {
          icon: 'arrow-undo-outline',
          label: 'Restore deleted units',
          onPress: () => navigation.navigate('Deleted'),
        },
        { icon: 'trash-outline', label: 'Delete property', danger: true, onPress: askToDelete },
      ]}
    />
  );
}
