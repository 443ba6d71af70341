import { InvoiceDetail } from '../screens/invoices/InvoiceDetail';
import { Invoices } from '../screens/invoices/Invoices';
import { NewInvoice } from '../screens/invoices/NewInvoice';
import type { AreaScreens } from '../utils/routes';

declare global {
  interface StackRoutes {
    /** A unit's invoices, or with `tenancyId` only those of one of its tenancies. */
    Invoices: { propertyId: string; unitId: string; tenancyId?: string };
    NewInvoice: { tenancyId: string };
    Invoice: { invoiceId: string };
  }
}

export const invoiceScreens: AreaScreens = { Invoices, NewInvoice, Invoice: InvoiceDetail };
