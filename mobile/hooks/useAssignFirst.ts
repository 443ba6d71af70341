import { useNavigation } from '@react-navigation/native';
import { confirm } from '../utils/confirm';

/** On a vacant unit, an action that needs a tenancy says so and offers to start one. */
export function useAssignFirst(unit: {
  propertyId: string;
  unitId: string;
}): (reason: string) => Promise<void> {
  const navigation = useNavigation();
  return async (reason) => {
    const wanted = await confirm({
      title: 'Assign a tenant first',
      message: reason,
      confirmLabel: 'Assign tenant',
    });
    if (wanted) navigation.navigate('TenantEditor', unit);
  };
}
