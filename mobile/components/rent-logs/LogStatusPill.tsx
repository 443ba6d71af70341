import { capitalize, type RentLog } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { StatusPill } from '../common/StatusPill';

const TONES = { pending: 'warn', confirmed: 'good', rejected: 'danger' } as const;

export function LogStatusPill({ log }: { log: RentLog }): ReactElement {
  if (log.superseded_by) return <StatusPill tone="muted" label="Corrected" />;
  return <StatusPill tone={TONES[log.status]} label={capitalize(log.status)} />;
}
