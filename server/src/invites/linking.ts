import { conflict, WORDING, type InvitePreview } from '@landlord-tenant/domain';
import { limitGuesses } from '../access/attempts';
import { withPropertyLocked } from '../access/changes';
import type { Database, InviteCodeRow, TenancyRow } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { RequestFailure } from '../http/failures';
import { notifying } from '../notifications/notify';
import { namedTenancies, presentNames, type NameColumns } from '../tenancies/names';

/** The second is loose, since a whole building may share one address. */
const WRONG_CODES_ALLOWED = { account: 10, address: 200 };

export interface CodeGuess {
  code: string;
  address: string;
}

const unknownCode = (): RequestFailure => new RequestFailure(404, 'not_found', 'Code not found');
const expiredCode = (): RequestFailure => new RequestFailure(410, 'expired', 'Code expired');

type FoundInvite = NameColumns &
  Pick<TenancyRow, 'state'> &
  Pick<InvitePreview, 'unit_type' | 'landlord_name'> &
  Pick<InviteCodeRow, 'expires_at' | 'voided_at' | 'used_at' | 'used_by'>;

function findInvite(db: Database, code: string): Promise<FoundInvite | undefined> {
  return namedTenancies(db)
    .innerJoin('invite_codes', 'invite_codes.tenancy_id', 'tenancies.id')
    .innerJoin('accounts', 'accounts.id', 'tenancies.owner_id')
    .select([
      'tenancies.state',
      'units.type as unit_type',
      'accounts.display_name as landlord_name',
    ])
    .select(['expires_at', 'voided_at', 'used_at', 'used_by'])
    .where('code', '=', code)
    .executeTakeFirst();
}

function usableBy(caller: Caller, invite: FoundInvite | undefined): FoundInvite {
  if (!invite) throw unknownCode();
  if (invite.state === 'ended' || invite.voided_at) throw expiredCode();
  if (invite.used_by === caller.id) return invite;
  if (invite.used_at) throw conflict('already_linked', 'Unit already linked');
  if (invite.expires_at <= caller.now) throw expiredCode();
  if (invite.owner_id === caller.id) {
    throw conflict('own_code', 'This code is for your own unit. Give it to your tenant.');
  }
  return invite;
}

async function guessInvite(
  services: Services,
  caller: Caller,
  { code, address }: CodeGuess
): Promise<FoundInvite> {
  const limits = [
    { subject: ['invite', caller.id], allowed: WRONG_CODES_ALLOWED.account },
    { subject: ['invite', address], allowed: WRONG_CODES_ALLOWED.address },
  ];
  return usableBy(
    caller,
    await limitGuesses(services, limits, () => findInvite(services.db, code))
  );
}

export async function previewInvite(
  services: Services,
  caller: Caller,
  guess: CodeGuess
): Promise<InvitePreview> {
  const invite = await guessInvite(services, caller, guess);
  const { unit_name, property_name } = presentNames(caller.id, invite);
  const { label, unit_type, landlord_name } = invite;
  return { unit_name, unit_label: label, unit_type, property_name, landlord_name };
}

/** Returns the id of the tenancy that the caller is now linked to. */
export async function redeemInvite(
  services: Services,
  caller: Caller,
  guess: CodeGuess
): Promise<string> {
  const { tenancy_id: id } = await guessInvite(services, caller, guess);
  return notifying(services, caller, (tell) =>
    withPropertyLocked(services.db, { table: 'tenancies', id }, async (trx) => {
      // Judged again under the lock, where only one of two racing tenants finds it unused.
      const invite = usableBy(caller, await findInvite(trx, guess.code));
      if (invite.used_at) return id;
      await trx
        .updateTable('invite_codes')
        .set({ used_by: caller.id, used_at: caller.now })
        .where('code', '=', guess.code)
        .execute();
      const tenancy = await trx
        .updateTable('tenancies')
        .set({ tenant_user_id: caller.id })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      const { display_name } = await trx
        .selectFrom('accounts')
        .select('display_name')
        .where('id', '=', caller.id)
        .executeTakeFirstOrThrow();
      await tell(trx, tenancy, id, WORDING.linked(presentNames(caller.id, invite), display_name));
      return id;
    })
  );
}
