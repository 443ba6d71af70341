import { WORDING, type Invoice } from '@landlord-tenant/domain';
import { withPropertyLocked } from '../access/changes';
import { tenancyAccess } from '../access/standing';
import type { Caller, Services } from '../http/context';
import { notifying } from '../notifications/notify';
import { currentNames } from './names';
import { readInvoice } from './reading';

/** Issues the figures that the landlord saw in the draft, under today's names. */
export function issueInvoice(services: Services, caller: Caller, id: string): Promise<Invoice> {
  return notifying(services, caller, (tell) =>
    withPropertyLocked(services.db, { table: 'invoices', id }, async (trx) => {
      const stored = await readInvoice(trx, caller, id);
      const { tenancy, today } = await tenancyAccess(trx, caller, stored.tenancy_id, 'manage');
      if (stored.state === 'issued') return stored;
      const changes = {
        ...(await currentNames(trx, tenancy.id)),
        state: 'issued',
        issued_on: today,
      } as const;
      await trx.updateTable('invoices').set(changes).where('id', '=', id).execute();
      const invoice = { ...stored, ...changes };
      await tell(trx, tenancy, id, WORDING.invoiceIssued(invoice));
      return invoice;
    })
  );
}
