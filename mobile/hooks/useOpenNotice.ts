import { SUBJECT_OF, type Notice } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { switchRole } from '../services/accounts';
import { useRole } from './useRole';

/** Opens what a push or a reminder is about, in the role that it was sent to. */
export function useOpenNotice(): (notice: Notice) => Promise<void> {
  const navigation = useNavigation();
  const activeRole = useRole();

  function open({ kind, role, ref_id, tenancy_id: tenancyId }: Notice): void {
    const subject = SUBJECT_OF[kind];
    if (subject === 'rent_log') navigation.navigate('RentLog', { logId: ref_id });
    else if (subject === 'invoice') navigation.navigate('Invoice', { invoiceId: ref_id });
    else if (role === 'landlord') navigation.navigate('TenancyRecord', { tenancyId });
    else navigation.navigate('Tabs', { screen: 'MyUnit', params: { tenancyId } }, { pop: true });
  }

  return async (notice) => {
    if (notice.role !== activeRole) await switchRole(notice.role);
    open(notice);
  };
}
