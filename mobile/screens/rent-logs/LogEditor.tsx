import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { PushedScreen } from '../../components/common/PushedScreen';
import { QueryView } from '../../components/common/QueryView';
import { LOG_FORM_TITLES, LogForm } from '../../components/rent-logs/LogForm';
import { useQueuedLogs } from '../../hooks/useLogQueue';
import { useTenancyLogs } from '../../hooks/useRentLogs';
import { useTenancy } from '../../hooks/useTenancies';
import { findCachedLog } from '../../services/logCache';
import type { ScreenProps } from '../../utils/routes';

export function LogEditor({ route }: ScreenProps<'LogEditor'>): ReactElement {
  const { tenancyId, periodStart, logId, queuedId, purpose = 'new' } = route.params;
  const queries = useQueryClient();
  const tenancy = useTenancy(tenancyId);
  const logs = useTenancyLogs(tenancyId);
  const queue = useQueuedLogs();
  // Saving takes it off the queue while its form is still open.
  const [refused] = useState(() => queue.find(({ id, refusal }) => id === queuedId && refusal));
  const source = logId ? findCachedLog(queries, logId) : undefined;

  // A new log can be made without the earlier ones: the server checks it against them later.
  const isCutOff = !logId && logs.errorUpdateCount > 0;
  if (tenancy.data && (logs.data || isCutOff)) {
    return (
      <LogForm
        tenancy={tenancy.data}
        logs={logs.data}
        {...{ purpose, source, refused, periodStart }}
      />
    );
  }
  return (
    <PushedScreen title={LOG_FORM_TITLES[purpose]}>
      <QueryView<unknown> query={tenancy.data ? logs : tenancy}>{() => null}</QueryView>
    </PushedScreen>
  );
}
