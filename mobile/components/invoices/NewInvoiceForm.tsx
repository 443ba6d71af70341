import { zodResolver } from '@hookform/resolvers/zod';
import {
  attempt,
  periodName,
  periodOn,
  priceInvoice,
  Refusal,
  type Day,
  type Invoice,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRememberInvoice } from '../../hooks/useInvoices';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { generateInvoice } from '../../services/invoices';
import { tenancyCaption } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
import { PeriodPicker } from '../rent-logs/PeriodPicker';
import { ReadingFields } from '../rent-logs/ReadingFields';
import {
  asksForReadings,
  invoiceFormSchema,
  valuesForPeriod,
  type InvoiceBasis,
  type InvoiceRequest,
  type InvoiceValues,
} from './invoiceForm';
import { InvoiceLines } from './InvoiceLines';

interface Props {
  basis: InvoiceBasis;
  firstChoice: Day;
  onDone: (invoice: Invoice) => void;
}

export function NewInvoiceForm({ basis, firstChoice, onDone }: Props): ReactElement {
  const { tenancy, logs, invoices } = basis;
  const remember = useRememberInvoice();
  const form = useForm<InvoiceValues, unknown, InvoiceRequest>({
    defaultValues: valuesForPeriod(basis, firstChoice),
    resolver: (values, ...rest) =>
      zodResolver(invoiceFormSchema(basis, values.period_start))(values, ...rest),
  });
  useLeaveGuard(form);
  const save = useSave(form, {
    // No client id: the server keeps one invoice for a period, however often it is asked.
    send: (request) => generateInvoice({ tenancy_id: tenancy.id, ...request }),
    onDone(invoice) {
      remember(invoice);
      onDone(invoice);
    },
  });

  const { control } = form;
  const values = useWatch({ control });
  const start = values.period_start ?? firstChoice;
  const period = periodOn(tenancy, start);
  const request = invoiceFormSchema(basis, start).safeParse(values).data;
  const priced = request && attempt(() => priceInvoice(tenancy, logs, request));

  return (
    <PushedScreen
      title="New invoice"
      footer={<PillButton label="Generate invoice" busy={save.busy} onPress={save.submit} />}>
      <AppText tone="muted">{tenancyCaption(tenancy)}</AppText>
      <PeriodPicker
        tenancy={tenancy}
        logs={logs}
        value={start}
        text={period && periodName(period)}
        detailOf={(offered) => invoices.find((it) => it.period_start === offered.start)?.number}
        onChange={(chosen) => chosen !== start && form.reset(valuesForPeriod(basis, chosen))}
      />
      {asksForReadings(basis, start) && (
        <>
          <AppText variant="detail" tone="muted">
            This period has no rent log, so enter the readings for {period?.terms.meter_name}.
          </AppText>
          <ReadingFields control={control} />
        </>
      )}
      {priced && !(priced instanceof Refusal) && <InvoiceLines {...priced} />}
    </PushedScreen>
  );
}
