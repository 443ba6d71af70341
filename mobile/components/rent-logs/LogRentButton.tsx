import { mayLogRent, monthName, nextUnloggedPeriod } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLedger, useTenancyLogs } from '../../hooks/useRentLogs';
import { useTenancy } from '../../hooks/useTenancies';
import { PillButton } from '../common/PillButton';

/** "Log rent for January": opens the form on the tenancy's next unlogged period. */
export function LogRentButton({ tenancyId }: { tenancyId: string }): ReactElement | null {
  const navigation = useNavigation();
  const tenancy = useTenancy(tenancyId).data;
  const logs = useTenancyLogs(tenancyId).data;
  const ledger = useLedger(tenancyId, logs);
  if (tenancy && !mayLogRent(tenancy.role, tenancy.state)) return null;
  const period = tenancy && logs && nextUnloggedPeriod(tenancy, ledger);
  return (
    <PillButton
      label={period ? `Log rent for ${monthName(period.start)}` : 'Log rent'}
      onPress={() => navigation.navigate('LogEditor', { tenancyId })}
    />
  );
}
