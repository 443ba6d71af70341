import {
  defaultPreviousReading,
  logWithReadings,
  periodOn,
  typedFigureField,
  writeNumber,
  type Day,
  type Invoice,
  type NewInvoice,
  type RentLog,
  type TenancyDetail,
} from '@landlord-tenant/domain';
import * as z from 'zod';
import { DEVICE_MARKS } from '../../utils/device';

export interface InvoiceBasis {
  tenancy: TenancyDetail;
  logs: readonly RentLog[];
  /** The tenancy's invoices so far. */
  invoices: readonly Invoice[];
}

export interface InvoiceValues {
  period_start: Day;
  prev_reading: string;
  curr_reading: string;
}

export type InvoiceRequest = Omit<NewInvoice, 'id' | 'tenancy_id'>;

const reading = typedFigureField('reading', DEVICE_MARKS);
const unread = z.string().transform(() => undefined);
const withoutReadings = z.object({
  period_start: z.string(),
  prev_reading: unread,
  curr_reading: unread,
});
const withReadings = withoutReadings.extend({ prev_reading: reading, curr_reading: reading });

export function asksForReadings({ tenancy, logs }: InvoiceBasis, start: Day): boolean {
  const period = periodOn(tenancy, start);
  return period?.terms.rent_type === 'metered' && !logWithReadings(logs, period);
}

export function invoiceFormSchema(
  basis: InvoiceBasis,
  start: Day
): z.ZodType<InvoiceRequest, InvoiceValues> {
  return asksForReadings(basis, start) ? withReadings : withoutReadings;
}

/** A period that has an invoice starts from that invoice's readings. */
export function valuesForPeriod(basis: InvoiceBasis, period_start: Day): InvoiceValues {
  const { tenancy, logs, invoices } = basis;
  const latest = invoices.find(
    (invoice) =>
      invoice.period_start === period_start &&
      !invoices.some((other) => other.replaces_invoice_id === invoice.id)
  );
  const previous = latest?.prev_reading ?? defaultPreviousReading(tenancy, logs, { period_start });
  return {
    period_start,
    prev_reading: writeNumber(previous, DEVICE_MARKS),
    curr_reading: writeNumber(latest?.curr_reading ?? null, DEVICE_MARKS),
  };
}
