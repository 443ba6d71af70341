import { randomUUID } from 'node:crypto';
import {
  invoiceNumber,
  periodStarting,
  priceInvoice,
  sameFigures,
  type Invoice,
  type NewInvoice,
  type PricedSpan,
} from '@landlord-tenant/domain';
import { changeTenancy } from '../access/changes';
import { isRepeat } from '../access/repeats';
import type { TenancyAccess } from '../access/standing';
import type { Database, InvoiceRecord, Trx } from '../database/tables';
import type { Caller } from '../http/context';
import { idTaken } from '../http/failures';
import { readLedger, scheduleOf } from '../rent-logs/ledger';
import { currentNames } from './names';
import { readInvoice } from './reading';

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

/** Refreshes the period's draft, opens its issued invoice, or drafts one that replaces it. */
export function generateInvoice(db: Database, caller: Caller, input: NewInvoice): Promise<Invoice> {
  return changeTenancy(
    db,
    caller,
    { id: input.tenancy_id, need: 'manage' },
    async (trx, access) => {
      const { id } = input;
      if (id && (await isRepeat(trx, caller, 'invoices', id))) return readInvoice(trx, caller, id);
      return readInvoice(trx, caller, await generate(trx, caller, access, input));
    }
  );
}
