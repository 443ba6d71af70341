import {
  capitalize,
  formatDay,
  formatMoney,
  leftToPay,
  stillCounts,
  type RentLog,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { AmountDue } from './AmountDue';

function Fact({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <AppText tone="muted">{label}</AppText>
      <AppText variant="strong" tone={tone} className="shrink">
        {value}
      </AppText>
    </View>
  );
}

export function LogFacts({ log }: { log: RentLog }): ReactElement {
  const left = leftToPay(log);
  return (
    <Card className="gap-3">
      <AmountDue charge={{ ...log, total: log.amount_due }} />
      <Fact label="Amount paid" value={formatMoney(log.amount_paid, log.currency)} />
      {stillCounts(log) && (
        <Fact
          label="Left to pay"
          value={formatMoney(left, log.currency)}
          tone={left === '0.00' ? 'good' : 'warn'}
        />
      )}
      <Fact label="Paid on" value={formatDay(log.paid_on)} />
      <Fact label="Method" value={capitalize(log.method)} />
      <Fact
        label="Logged by"
        value={log.creator_role === log.role ? 'You' : `The ${log.creator_role}`}
      />
      {log.note ? (
        <View className="border-t border-line pt-3">
          <AppText tone="muted">Note</AppText>
          <AppText>{log.note}</AppText>
        </View>
      ) : null}
    </Card>
  );
}
