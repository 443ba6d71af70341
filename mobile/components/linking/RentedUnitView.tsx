import { formatDay, type TenancyDetail } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { Callout } from '../common/Callout';
import { FactList } from '../common/FactList';
import { SectionHeading } from '../common/SectionHeading';
import { SharedFiles } from '../files/SharedFiles';
import { IssuedInvoices } from '../invoices/IssuedInvoices';
import { RecentLogs } from '../rent-logs/RecentLogs';
import { TermsCard } from '../terms/TermsCard';
import { NextDue } from './NextDue';
import { UnitHeading } from './UnitHeading';

/** One tenancy as its tenant sees it. */
export function RentedUnitView({ tenancy }: { tenancy: TenancyDetail }): ReactElement {
  const { id, terms_history, start_date, end_date, ended_at } = tenancy;
  return (
    <>
      <UnitHeading unit={tenancy} address={tenancy.property_address} />
      {ended_at ? (
        <Callout
          tone="link"
          message={`This tenancy’s last day is ${formatDay(ended_at)}. You can read its history, but not add to it.`}
        />
      ) : (
        <NextDue tenancy={tenancy} />
      )}
      <SectionHeading title="Rent terms" />
      <TermsCard unit={{ terms_history, tenancy, last_let_on: null }} />
      <SectionHeading title="Lease" />
      <FactList
        facts={{
          Landlord: tenancy.landlord_name,
          'Start date': formatDay(start_date),
          'Lease end': end_date ? formatDay(end_date) : 'Not set',
        }}
      />
      <SharedFiles tenancy={tenancy} />
      <RecentLogs tenancyId={id} />
      <IssuedInvoices tenancyId={id} />
    </>
  );
}
