import { byPeriod } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/common/PushedScreen';
import { QueryView } from '../../components/common/QueryView';
import { LogList } from '../../components/rent-logs/LogList';
import { useTenancyLogs, useUnsentLogs } from '../../hooks/useRentLogs';
import type { ScreenProps } from '../../utils/routes';

export function TenancyLogs({ route }: ScreenProps<'TenancyLogs'>): ReactElement {
  const { tenancyId } = route.params;
  const query = useTenancyLogs(tenancyId);
  const unsent = useUnsentLogs(query.data, tenancyId);
  return (
    <PushedScreen title="Rent logs" scroll={false}>
      <QueryView query={query}>
        {(logs) => <LogList unsent={unsent} logs={byPeriod(logs)} />}
      </QueryView>
    </PushedScreen>
  );
}
