import type { Profile, ProfileChanges, TermsHistory } from '@landlord-tenant/domain';
import { toFlag, type Database, type Query } from '../database/tables';
import { notFound } from '../http/failures';

export async function readProfile(db: Database, accountId: string): Promise<Profile> {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'email', 'display_name', 'phone', 'active_role', 'push_token', 'time_zone'])
    .select(['notifications_enabled', 'created_at'])
    .select(latestTerms(db, accountId).as('latest_terms'))
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => notFound('account'));
  const { latest_terms, notifications_enabled, ...fields } = account;
  return {
    ...fields,
    notifications_enabled: notifications_enabled === 1,
    default_currency: currencyOf(latest_terms),
  };
}

/** The currency of the landlord's latest unit. */
export async function defaultCurrency(db: Database, accountId: string): Promise<string | null> {
  const unit = await latestTerms(db, accountId).executeTakeFirst();
  return currencyOf(unit?.terms_history);
}

function latestTerms(db: Database, accountId: string): Query<'units', { terms_history: string }> {
  return db
    .selectFrom('units')
    .select('terms_history')
    .where('owner_id', '=', accountId)
    .orderBy('units.created_at', 'desc')
    .limit(1);
}

function currencyOf(storedHistory: string | null | undefined): string | null {
  const history: TermsHistory = JSON.parse(storedHistory ?? '[]');
  return history.at(-1)?.currency ?? null;
}

export async function changeProfile(
  db: Database,
  accountId: string,
  { notifications_enabled, ...fields }: ProfileChanges
): Promise<Profile> {
  await db
    .updateTable('accounts')
    .set((eb) => ({
      ...fields,
      notifications_enabled:
        notifications_enabled === undefined
          ? eb.ref('notifications_enabled')
          : toFlag(notifications_enabled),
    }))
    .where('id', '=', accountId)
    .execute();
  return readProfile(db, accountId);
}
