import type { RentLog } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { PushedScreen } from '../../components/common/PushedScreen';
import { QueryView } from '../../components/common/QueryView';
import { WithData } from '../../components/common/WithData';
import { LOG_FORM_TITLES, LogForm } from '../../components/rent-logs/LogForm';
import { useDiscardLog } from '../../hooks/useDiscardLog';
import { useQueuedLogs } from '../../hooks/useLogQueue';
import { useRentLog, useTenancyLogs } from '../../hooks/useRentLogs';
import { useTenancy } from '../../hooks/useTenancies';
import { joinQueries } from '../../utils/joinQueries';
import type { Routes, ScreenProps } from '../../utils/routes';

type Params = Routes['LogEditor'];

export function LogEditor({ route: { params } }: ScreenProps<'LogEditor'>): ReactElement {
  const { logId } = params;
  return logId ? <FromEarlierLog {...params} logId={logId} /> : <FromScratch {...params} />;
}

function FromEarlierLog({
  tenancyId,
  logId,
  purpose = 'correct',
}: Params & { logId: string }): ReactElement {
  const query = joinQueries({
    tenancy: useTenancy(tenancyId),
    logs: useTenancyLogs(tenancyId),
    source: useRentLog(logId),
  });
  return (
    <WithData title={LOG_FORM_TITLES[purpose]} query={query}>
      {(subject) => (
        <LogForm {...subject} purpose={purpose} logs={including(subject.logs, subject.source)} />
      )}
    </WithData>
  );
}

/** A log opened from a notification can be newer than the phone's list. */
function including(logs: readonly RentLog[], log: RentLog): RentLog[] {
  return [log, ...logs.filter(({ id }) => id !== log.id)];
}

function FromScratch({ tenancyId, periodStart, queuedId }: Params): ReactElement {
  const tenancy = useTenancy(tenancyId);
  const logs = useTenancyLogs(tenancyId);
  const queue = useQueuedLogs();
  const discard = useDiscardLog();
  // Saving takes it off the queue while its form is still open.
  const [refused] = useState(() => queue.find(({ id, refusal }) => id === queuedId && refusal));

  // A new log can be made without the earlier ones: the server checks it against them later.
  if (tenancy.data && (logs.data || logs.errorUpdateCount > 0)) {
    return (
      <LogForm
        tenancy={tenancy.data}
        logs={logs.data}
        purpose="new"
        {...{ refused, periodStart }}
      />
    );
  }
  // A log whose tenancy has gone can't be mended, and must not stay on the phone for good.
  return (
    <PushedScreen
      title={LOG_FORM_TITLES.new}
      actions={
        refused && [
          { icon: 'trash-outline', label: 'Discard log', onPress: () => discard(refused) },
        ]
      }>
      <QueryView<unknown> query={tenancy.data ? logs : tenancy}>{() => null}</QueryView>
    </PushedScreen>
  );
}
