import { randomInt, randomUUID } from 'node:crypto';
import {
  conflict,
  INVITE_CODE,
  type Invite,
  type NewInvite,
  type Page,
} from '@landlord-tenant/domain';
import { changeTenancy } from '../access/changes';
import { tenancyAccess } from '../access/standing';
import type { Database, Query, TenancyRow, Trx } from '../database/tables';
import type { Caller } from '../http/context';

const DAY_MS = 86_400_000;

function drawCode(): string {
  const { length, alphabet } = INVITE_CODE;
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

type Code = Omit<Invite, 'unit_id'>;

function codesOf(db: Database, tenancy: TenancyRow): Query<'invite_codes', Code> {
  return db
    .selectFrom('invite_codes')
    .select(['code', 'tenancy_id', 'expires_at'])
    .where('tenancy_id', '=', tenancy.id);
}

async function insertCode(
  trx: Trx,
  caller: Caller,
  { id = randomUUID(), tenancy_id }: NewInvite
): Promise<Code> {
  const expires_at = new Date(
    Date.parse(caller.now) + INVITE_CODE.validDays * DAY_MS
  ).toISOString();
  for (;;) {
    const invite = await trx
      .insertInto('invite_codes')
      .values({ code: drawCode(), id, tenancy_id, expires_at, created_at: caller.now })
      .onConflict((row) => row.column('code').doNothing())
      .returning(['code', 'tenancy_id', 'expires_at'])
      .executeTakeFirst();
    if (invite) return invite;
  }
}

/** Voids the tenancy's previous code. */
export function createInvite(db: Database, caller: Caller, input: NewInvite): Promise<Invite> {
  return changeTenancy(
    db,
    caller,
    { id: input.tenancy_id, need: 'manage' },
    async (trx, { tenancy }) => {
      const { unit_id } = tenancy;
      const first =
        input.id && (await codesOf(trx, tenancy).where('id', '=', input.id).executeTakeFirst());
      if (first) return { ...first, unit_id };
      if (tenancy.state === 'ended') {
        throw conflict('already_ended', 'This tenancy has ended, so no one can link to it.');
      }
      if (tenancy.tenant_user_id) throw conflict('already_linked', 'Unit already linked');
      await trx
        .updateTable('invite_codes')
        .set({ voided_at: caller.now })
        .where('tenancy_id', '=', tenancy.id)
        .where('voided_at', 'is', null)
        .where('used_at', 'is', null)
        .execute();
      return { ...(await insertCode(trx, caller, input)), unit_id };
    }
  );
}

/** The code that can still be used: one, or none. */
export async function listInvites(
  db: Database,
  caller: Caller,
  tenancyId: string
): Promise<Page<Invite>> {
  const { tenancy } = await tenancyAccess(db, caller, tenancyId, 'manage');
  if (tenancy.state === 'ended') return { items: [], next_cursor: null };
  const codes = await codesOf(db, tenancy)
    .where('voided_at', 'is', null)
    .where('used_at', 'is', null)
    .where('expires_at', '>', caller.now)
    .execute();
  return {
    items: codes.map((invite) => ({ ...invite, unit_id: tenancy.unit_id })),
    next_cursor: null,
  };
}
