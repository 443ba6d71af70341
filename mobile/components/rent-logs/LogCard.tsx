import {
  formatDayRange,
  formatMoney,
  leftToPay,
  rangeOf,
  stillCounts,
  type RentLog,
  type TenancyNames,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSendQueue } from '../../hooks/useLogQueue';
import type { QueuedLog } from '../../services/logQueue';
import { showToast } from '../../utils/toast';
import { tenancyCaption } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusPill } from '../common/StatusPill';
import { LogStatusPill } from './LogStatusPill';

interface FrameProps {
  log: Pick<RentLog, 'period_start' | 'period_end' | 'amount_paid' | 'currency' | 'role'> &
    TenancyNames;
  /** For a list that mixes tenancies. */
  named?: boolean;
  remark?: string;
  pill: ReactNode;
  problem?: string | null;
  onPress: () => void;
}

function LogFrame({ log, named, remark = '', pill, problem, onPress }: FrameProps): ReactElement {
  return (
    <Card onPress={onPress} className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong" className="shrink">
          {formatDayRange(rangeOf(log))}
        </AppText>
        {pill}
      </View>
      {named && <AppText variant="detail">{tenancyCaption(log)}</AppText>}
      <AppText variant="detail" tone="muted">
        {`${formatMoney(log.amount_paid, log.currency)} paid${remark}`}
      </AppText>
      {problem ? (
        <AppText variant="detail" tone="danger" numberOfLines={3}>
          {problem}
        </AppText>
      ) : null}
    </Card>
  );
}

export function LogCard({ log, named }: { log: RentLog; named?: boolean }): ReactElement {
  const navigation = useNavigation();
  const left = leftToPay(log);
  return (
    <LogFrame
      log={log}
      named={named}
      remark={
        stillCounts(log) && left !== '0.00' ? ` · ${formatMoney(left, log.currency)} left` : ''
      }
      pill={<LogStatusPill log={log} />}
      problem={log.status === 'rejected' ? log.reject_reason : null}
      onPress={() => navigation.navigate('RentLog', { logId: log.id })}
    />
  );
}

/** A waiting log can't be edited: if a reply was lost, the server has it already. */
export function QueuedLogCard({
  entry,
  named,
}: {
  entry: QueuedLog;
  named?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const sendQueue = useSendQueue();
  const { refusal } = entry;

  function open(): void {
    if (refusal) {
      return navigation.navigate('LogEditor', { tenancyId: entry.tenancy_id, queuedId: entry.id });
    }
    showToast({
      tone: 'link',
      message: 'This log will be sent once the server can be reached.',
      action: { label: 'Try now', onPress: () => void sendQueue() },
    });
  }

  return (
    <LogFrame
      log={{ ...entry, ...entry.fields }}
      named={named}
      pill={
        <StatusPill
          tone={refusal ? 'danger' : 'link'}
          label={refusal ? 'Not saved' : 'Waiting to send'}
        />
      }
      problem={refusal?.message}
      onPress={open}
    />
  );
}
