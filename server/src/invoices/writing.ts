import { randomUUID } from 'node:crypto';
import {
  invoiceNumber,
  periodStarting,
  priceInvoice,
  sameFigures,
  unitName,
  WORDING,
  type Invoice,
  type NewInvoice,
  type PricedSpan,
} from '@landlord-tenant/domain';
import { changeTenancy, withPropertyLocked } from '../access/changes';
import { tenancyAccess, type TenancyAccess } from '../access/standing';
import type { Database, InvoiceRecord, Trx } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { idTaken } from '../http/failures';
import { notifying } from '../notifications/notify';
import { readLedger, scheduleOf } from '../rent-logs/ledger';
import { namedTenancies } from '../tenancies/names';
import { readInvoice } from './reading';

/** The names as they stand now, for the invoice's own copy. */
async function currentNames(trx: Trx, tenancyId: string) {
  const row = await namedTenancies(trx)
    .innerJoin('accounts', 'accounts.id', 'tenancies.owner_id')
    .select(['accounts.display_name', 'properties.address'])
    .where('tenancies.id', '=', tenancyId)
    .executeTakeFirstOrThrow();
  return {
    landlord_name: row.display_name,
    tenant_name: row.tenant_name,
    unit_name: unitName(row, row.whole_label),
    property_name: row.property_name,
    property_address: row.address,
  };
}

async function takeNumber(trx: Trx, ownerId: string): Promise<string> {
  const { count } = await trx
    .insertInto('invoice_counters')
    .values({ owner_id: ownerId, count: 1 })
    .onConflict((row) =>
      row.column('owner_id').doUpdateSet((eb) => ({ count: eb('invoice_counters.count', '+', 1) }))
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return invoiceNumber(count);
}

/** A period has one draft at most, and one issued invoice that no issued one replaces. */
async function standingInvoices(
  trx: Trx,
  { tenancy_id, period_start }: NewInvoice
): Promise<{ draft?: InvoiceRecord; issued?: InvoiceRecord }> {
  const all = await trx
    .selectFrom('invoices')
    .selectAll()
    .where('tenancy_id', '=', tenancy_id)
    .where('period_end', '>=', period_start)
    .where('period_start', '=', period_start)
    .execute();
  const issued = all.filter(({ state }) => state === 'issued');
  return {
    draft: all.find(({ state }) => state === 'draft'),
    issued: issued.find(({ id }) => !issued.some((other) => other.replaces_invoice_id === id)),
  };
}

/** Readings that were asked for once are not asked for again. */
async function currentFigures(
  trx: Trx,
  access: TenancyAccess,
  input: NewInvoice,
  latest?: InvoiceRecord
): Promise<PricedSpan> {
  const schedule = scheduleOf(access);
  const range = periodStarting(schedule, input.period_start);
  const needsReading = range.terms.rent_type === 'metered';
  const { logs, opening_reading } = await readLedger(trx, access, { range, needsReading });
  return priceInvoice({ ...schedule, opening_reading }, logs, {
    period_start: input.period_start,
    prev_reading: input.prev_reading ?? latest?.prev_reading,
    curr_reading: input.curr_reading ?? latest?.curr_reading,
  });
}

/** Returns the id of the invoice that now stands for the period. */
async function generate(
  trx: Trx,
  caller: Caller,
  access: TenancyAccess,
  input: NewInvoice
): Promise<string> {
  const { tenancy } = access;
  const { draft, issued } = await standingInvoices(trx, input);
  const figures = await currentFigures(trx, access, input, draft ?? issued);
  if (issued && sameFigures({ ...issued, lines: JSON.parse(issued.lines) }, figures)) {
    // The figures have gone back to the issued ones, so a replacement has nothing left to say.
    if (draft) await trx.deleteFrom('invoices').where('id', '=', draft.id).execute();
    return issued.id;
  }

  const content = {
    ...figures,
    lines: JSON.stringify(figures.lines),
    ...(await currentNames(trx, tenancy.id)),
  };
  if (draft) {
    await trx.updateTable('invoices').set(content).where('id', '=', draft.id).execute();
    return draft.id;
  }
  const { id } = await trx
    .insertInto('invoices')
    .values({
      ...content,
      id: input.id ?? randomUUID(),
      owner_id: tenancy.owner_id,
      unit_id: tenancy.unit_id,
      tenancy_id: tenancy.id,
      number: await takeNumber(trx, tenancy.owner_id),
      state: 'draft',
      replaces_invoice_id: issued?.id,
      replaces_number: issued?.number,
      created_at: caller.now,
    })
    .onConflict((row) => row.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => idTaken());
  return id;
}

async function repeatedId(trx: Trx, caller: Caller, id?: string): Promise<string | undefined> {
  if (!id) return undefined;
  const first = await trx
    .selectFrom('invoices')
    .select('owner_id')
    .where('id', '=', id)
    .executeTakeFirst();
  return first?.owner_id === caller.id ? id : undefined;
}

/** Refreshes the period's draft, opens its issued invoice, or drafts one that replaces it. */
export function generateInvoice(db: Database, caller: Caller, input: NewInvoice): Promise<Invoice> {
  return changeTenancy(
    db,
    caller,
    { id: input.tenancy_id, need: 'manage' },
    async (trx, access) => {
      const id =
        (await repeatedId(trx, caller, input.id)) ?? (await generate(trx, caller, access, input));
      return readInvoice(trx, caller, id);
    }
  );
}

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
