import { formatDayRange, logActions, rangeOf, type RentLog } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import { WithData } from '../../components/common/WithData';
import { LogFacts } from '../../components/rent-logs/LogFacts';
import { LogReceipt } from '../../components/rent-logs/LogReceipt';
import { LogRemarks } from '../../components/rent-logs/LogRemarks';
import { LogStatusPill } from '../../components/rent-logs/LogStatusPill';
import { RejectSheet } from '../../components/rent-logs/RejectSheet';
import { useAction } from '../../hooks/useAction';
import { useLedger, useRentLog, useTenancyLogs } from '../../hooks/useRentLogs';
import { cacheLog } from '../../services/logCache';
import { confirmLog } from '../../services/rentLogs';
import type { LogPurpose } from '../../utils/logForm';
import type { ScreenProps } from '../../utils/routes';
import { showToast } from '../../utils/toast';
import { tenancyCaption } from '../../utils/wording';

function LoadedLog({ log }: { log: RentLog }): ReactElement {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const stored = useTenancyLogs(log.tenancy_id).data;
  const ledger = useLedger(log.tenancy_id, stored);
  const may = logActions(log, ledger);
  const [rejecting, setRejecting] = useState(false);

  function showVerdict(reviewed: RentLog): void {
    cacheLog(queries, reviewed);
    showToast({ message: `Log ${reviewed.status}` });
  }
  const accept = useAction({ send: () => confirmLog(log.id), onDone: showVerdict });
  const edit = (purpose: LogPurpose) => (): void =>
    navigation.navigate('LogEditor', { tenancyId: log.tenancy_id, logId: log.id, purpose });

  const buttons = (
    <>
      {may.review && (
        <PillButton
          variant="danger"
          label="Reject"
          disabled={accept.busy}
          onPress={() => setRejecting(true)}
        />
      )}
      {may.review && <PillButton label="Confirm" busy={accept.busy} onPress={accept.run} />}
      {may.resubmit && <PillButton label="Edit and resubmit" onPress={edit('resubmit')} />}
      {may.correct && <PillButton variant="outline" label="Correct" onPress={edit('correct')} />}
      {may.addInstalment && <PillButton label="Add instalment" onPress={edit('instalment')} />}
    </>
  );

  return (
    <PushedScreen
      title={may.review ? 'Log review' : 'Rent log'}
      footer={(may.review || may.resubmit || may.correct) && buttons}>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" variant="heading" className="shrink">
            {formatDayRange(rangeOf(log))}
          </AppText>
          <LogStatusPill log={log} />
        </View>
        <AppText tone="muted">{tenancyCaption(log)}</AppText>
      </View>
      <LogRemarks log={log} stored={stored} ledger={ledger} />
      <LogFacts log={log} />
      <LogReceipt log={log} />
      {rejecting && (
        <RejectSheet logId={log.id} onRejected={showVerdict} onClose={() => setRejecting(false)} />
      )}
    </PushedScreen>
  );
}

export function RentLogDetail({ route }: ScreenProps<'RentLog'>): ReactElement {
  return (
    <WithData title="Rent log" query={useRentLog(route.params.logId)}>
      {(log) => <LoadedLog key={log.id} log={log} />}
    </WithData>
  );
}
