import { zodResolver } from '@hookform/resolvers/zod';
import {
  attempt,
  periodName,
  periodOn,
  periodsToOffer,
  priceInvoice,
  Refusal,
  unitWithProperty,
  type Day,
  type Invoice,
} from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRememberInvoice } from '../../hooks/useInvoices';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { generateInvoice } from '../../services/invoices';
import { today } from '../../utils/device';
import { AppText } from '../common/AppText';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { FieldRow, IN_ROW } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { PickerField } from '../common/PickerField';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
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
  const [choosing, setChoosing] = useState(false);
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
      <AppText tone="muted">
        {tenancy.tenant_name} · {unitWithProperty(tenancy)}
      </AppText>
      <PickerField
        required
        label="Period"
        text={period && periodName(period)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title="Period"
          search="Month or year"
          options={periodsToOffer(tenancy, logs, today()).map((offered) => ({
            value: offered.start,
            label: periodName(offered),
            detail: invoices.find((invoice) => invoice.period_start === offered.start)?.number,
          }))}
          value={start}
          onChange={(chosen) => form.reset(valuesForPeriod(basis, chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
      {asksForReadings(basis, start) && (
        <>
          <AppText variant="detail" tone="muted">
            This period has no rent log, so enter the readings for {period?.terms.meter_name}.
          </AppText>
          <FieldRow>
            <NumberField
              required
              control={control}
              kind="reading"
              name="prev_reading"
              label="Previous reading"
              className={IN_ROW}
            />
            <NumberField
              required
              control={control}
              kind="reading"
              name="curr_reading"
              label="Current reading"
              className={IN_ROW}
            />
          </FieldRow>
        </>
      )}
      {priced && !(priced instanceof Refusal) && <InvoiceLines {...priced} />}
    </PushedScreen>
  );
}
