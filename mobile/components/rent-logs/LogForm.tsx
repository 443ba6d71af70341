import { formatDayRange, rangeOf, Refusal } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useDiscardLog } from '../../hooks/useDiscardLog';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLogForm, type LogSubject } from '../../hooks/useLogForm';
import { useSaveLog } from '../../hooks/useSaveLog';
import type { LogPurpose } from '../../utils/logForm';
import { tenancyCaption } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
import { AmountDue } from './AmountDue';
import { LogReceipt } from './LogReceipt';
import { PaymentFields } from './PaymentFields';
import { PeriodFields } from './PeriodFields';
import { ReceiptField } from './ReceiptField';

export const LOG_FORM_TITLES: Record<LogPurpose, string> = {
  new: 'New log',
  resubmit: 'Edit log',
  correct: 'Correct log',
  instalment: 'Add instalment',
};

export function LogForm(subject: LogSubject): ReactElement {
  const { tenancy, logs, purpose, source, refused } = subject;
  const discard = useDiscardLog();
  const state = useLogForm(subject);
  const save = useSaveLog(subject, state);
  useLeaveGuard(state.form);
  const { priced } = state;

  return (
    <PushedScreen
      title={LOG_FORM_TITLES[purpose]}
      actions={
        refused && [
          {
            icon: 'trash-outline',
            label: 'Discard log',
            onPress: () => discard(refused, state.form.reset),
            disabled: save.busy,
          },
        ]
      }
      footer={
        <PillButton
          label={purpose === 'resubmit' ? 'Resubmit' : 'Save log'}
          busy={save.busy}
          onPress={save.submit}
        />
      }>
      <AppText tone="muted">{tenancyCaption(tenancy)}</AppText>
      {refused?.refusal && (
        <Callout tone="danger" message={`Not saved. ${refused.refusal.message}`} />
      )}
      {purpose === 'resubmit' && source?.reject_reason ? (
        <Callout tone="danger" message={`Rejected: ${source.reject_reason}`} />
      ) : null}
      {purpose === 'correct' && (
        <Callout
          tone="link"
          message="Once confirmed, this log counts in place of the earlier one, which stays on record."
        />
      )}
      {!logs && (
        <Callout
          tone="warn"
          message="This tenancy’s earlier logs could not be loaded. Check the period before you save."
        />
      )}
      {purpose === 'instalment' && source ? (
        <AppText variant="heading">{formatDayRange(rangeOf(source))}</AppText>
      ) : (
        <PeriodFields {...state} />
      )}
      <AmountDue charge={priced instanceof Refusal ? null : priced} />
      <PaymentFields {...state} />
      {purpose === 'resubmit' && source ? <LogReceipt log={source} /> : <ReceiptField {...state} />}
    </PushedScreen>
  );
}
