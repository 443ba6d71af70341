import {
  defaultPreviousReading,
  formatMoney,
  mayLogRent,
  openCorrection,
  type LedgerEntry,
  type RentLog,
} from '@landlord-tenant/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTenancy } from '../../hooks/useTenancies';
import { Callout } from '../common/Callout';

interface Props {
  log: RentLog;
  /** The tenancy's logs on the server, once they are here. */
  stored: readonly RentLog[] | undefined;
  ledger: readonly LedgerEntry[];
}

function ReadingRemark({ log, stored }: Props): ReactElement | null {
  const tenancy = useTenancy(log.tenancy_id).data;
  if (!tenancy || !stored) return null;
  const expected = defaultPreviousReading(tenancy, stored, log);
  if (expected === null || expected === log.prev_reading) return null;
  return (
    <Callout
      tone="warn"
      message={`The previous reading, ${log.prev_reading}, differs from the last confirmed reading, ${expected}.`}
    />
  );
}

/** What sets a log apart: its rejection, its corrections, a doubtful reading, an ended tenancy. */
export function LogRemarks(props: Props): ReactElement {
  const { log, stored, ledger } = props;
  const navigation = useNavigation();
  const linkTo = (label: string, logId: string): { label: string; onPress: () => void } => ({
    label,
    onPress: () => navigation.dispatch(StackActions.push('RentLog', { logId })),
  });
  const correction = openCorrection(ledger, log.id);
  const isSent = stored?.some(({ id }) => id === correction?.id);
  const corrected = stored?.find(({ id }) => id === log.corrects_log_id);

  return (
    <>
      {log.status === 'rejected' && (
        <Callout tone="danger" message={`Rejected: ${log.reject_reason}`} />
      )}
      {log.status === 'pending' && log.prev_reading !== null && <ReadingRemark {...props} />}
      {log.superseded_by ? (
        <Callout
          tone="link"
          message="This log has been corrected, and no longer counts."
          link={linkTo('See the correction', log.superseded_by)}
        />
      ) : null}
      {correction && (
        <Callout
          tone="warn"
          message={`A correction is waiting ${isSent ? 'for review' : 'to be sent'}.`}
          link={isSent ? linkTo('See the correction', correction.id) : undefined}
        />
      )}
      {corrected && (
        <Callout
          tone="link"
          message={`This corrects a log of ${formatMoney(corrected.amount_paid, corrected.currency)} paid.`}
          link={linkTo('See the earlier log', corrected.id)}
        />
      )}
      {!mayLogRent(log.role, log.tenancy_state) && (
        <Callout tone="link" message="This tenancy has ended, so its logs can only be read." />
      )}
    </>
  );
}
