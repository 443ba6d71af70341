import { periodToInvoice } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { BlankSlate } from '../../components/common/BlankSlate';
import { PushedScreen } from '../../components/common/PushedScreen';
import { WithData } from '../../components/common/WithData';
import { NewInvoiceForm } from '../../components/invoices/NewInvoiceForm';
import { useInvoices } from '../../hooks/useInvoices';
import { useTenancyLogs } from '../../hooks/useRentLogs';
import { useTenancy } from '../../hooks/useTenancies';
import { today } from '../../utils/device';
import { joinQueries } from '../../utils/joinQueries';
import type { ScreenProps } from '../../utils/routes';

export function NewInvoice({ route, navigation }: ScreenProps<'NewInvoice'>): ReactElement {
  const { tenancyId } = route.params;
  const query = joinQueries({
    tenancy: useTenancy(tenancyId),
    logs: useTenancyLogs(tenancyId),
    invoices: useInvoices({ tenancy_id: tenancyId }),
  });
  return (
    <WithData title="New invoice" query={query}>
      {(basis) => {
        const start = periodToInvoice(basis.tenancy, today());
        return start ? (
          <NewInvoiceForm
            basis={basis}
            firstChoice={start}
            onDone={({ id }) => navigation.replace('Invoice', { invoiceId: id })}
          />
        ) : (
          <PushedScreen title="New invoice">
            <BlankSlate
              icon="calendar-outline"
              title="No period to invoice"
              message="This tenancy ended before its billing started."
            />
          </PushedScreen>
        );
      }}
    </WithData>
  );
}
