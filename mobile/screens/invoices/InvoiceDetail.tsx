import {
  formatDay,
  formatDayRange,
  formatMoney,
  rangeOf,
  unitWithProperty,
  type Invoice,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { FactList } from '../../components/common/FactList';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import { WithAside } from '../../components/common/WithAside';
import { WithData } from '../../components/common/WithData';
import { InvoiceStatus } from '../../components/invoices/InvoiceCard';
import { InvoiceLines } from '../../components/invoices/InvoiceLines';
import { useAction } from '../../hooks/useAction';
import { useInvoice, useInvoices, useRememberInvoice } from '../../hooks/useInvoices';
import { issueInvoice } from '../../services/invoices';
import { shareAsPdf } from '../../services/pdf';
import { confirm } from '../../utils/confirm';
import { invoiceHtml } from '../../utils/invoiceHtml';
import type { ScreenProps } from '../../utils/routes';

export function InvoiceDetail({ route }: ScreenProps<'Invoice'>): ReactElement {
  return (
    <WithData title="Invoice" query={useInvoice(route.params.invoiceId)}>
      {(invoice) => <InvoiceOverview invoice={invoice} />}
    </WithData>
  );
}

function InvoiceOverview({ invoice }: { invoice: Invoice }): ReactElement {
  const { id, number, issued_on, tenancy_id } = invoice;
  const isDraft = invoice.state === 'draft';
  const siblings = useInvoices({ tenancy_id }).data;
  const issue = useAction({ send: () => issueInvoice(id), onDone: useRememberInvoice() });
  const share = useAction({ send: () => shareAsPdf(invoiceHtml(invoice), number), refresh: [] });

  async function askToIssue(): Promise<void> {
    const sure = await confirm({
      title: `Issue ${number}?`,
      message: `It is for ${formatMoney(invoice.total, invoice.currency)}. An issued invoice never changes, and a linked tenant is told of it.`,
      confirmLabel: 'Issue invoice',
    });
    if (sure) await issue.run();
  }

  return (
    <PushedScreen
      title={`Invoice ${number}`}
      footer={
        <>
          {isDraft && (
            <PillButton
              variant="outline"
              label="Mark issued"
              busy={issue.busy}
              onPress={askToIssue}
            />
          )}
          <PillButton label="Share as PDF" busy={share.busy} onPress={share.run} />
        </>
      }>
      <WithAside aside={<InvoiceStatus invoice={invoice} among={siblings} />}>
        <AppText tone="muted">{unitWithProperty(invoice)}</AppText>
      </WithAside>
      <InvoiceLines {...invoice} />
      <FactList
        facts={{
          Period: formatDayRange(rangeOf(invoice)),
          Tenant: invoice.tenant_name,
          Landlord: invoice.landlord_name,
          'Issued on': issued_on && formatDay(issued_on),
          Replaces: invoice.replaces_number,
        }}
      />
      {isDraft && (
        <AppText variant="detail" tone="muted">
          The tenant sees this invoice once you mark it issued.
        </AppText>
      )}
    </PushedScreen>
  );
}
