import { attempt, checkLettable } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { confirm } from '../utils/confirm';
import { kinIn } from '../utils/structure';
import { showToast } from '../utils/toast';
import { useProperty } from './useProperties';

/** On a vacant unit, an action that needs a tenancy says so and offers to start one. */
export function useAssignFirst(unit: {
  propertyId: string;
  unitId: string;
}): (reason: string) => Promise<void> {
  const navigation = useNavigation();
  const kin = kinIn(useProperty(unit.propertyId).data ?? { units: [] });
  return async (reason) => {
    const vacant = kin.byId.get(unit.unitId);
    const refusal = vacant && attempt(() => checkLettable(vacant, kin));
    if (refusal) return showToast({ tone: 'link', message: refusal.message });
    const wanted = await confirm({
      title: 'Assign a tenant first',
      message: reason,
      confirmLabel: 'Assign tenant',
    });
    if (wanted) navigation.navigate('TenantEditor', unit);
  };
}
