import { createHash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { prepared, type Blank } from '../database/prepared';
import type { Database } from '../database/tables';
import { sendVersioned } from '../http/cached-reply';

const findSources = prepared((db, accountId: Blank) => {
  const rented = db
    .selectFrom('tenancies')
    .select('property_id as id')
    .where('tenant_user_id', '=', accountId);
  const owned = db.selectFrom('properties').select('id').where('owner_id', '=', accountId);
  return db
    .selectFrom('properties')
    .innerJoin('accounts', 'accounts.id', 'properties.owner_id')
    .select(['revision', 'display_name'])
    .where('properties.id', 'in', owned.unionAll(rented))
    .orderBy('revision');
});

/**
 * Sends a list of tenancies or of what hangs on them. It may depend only on the properties that the
 * caller owns or rents in, on their landlords' names, and on whatever `moment` stands for.
 */
export async function sendTenancyList(
  db: Database,
  request: FastifyRequest,
  reply: FastifyReply,
  readList: () => Promise<object>,
  moment?: object
): Promise<void> {
  const { caller, url } = request;
  const sources = await findSources(db, caller.id);
  const version = createHash('sha1')
    .update(JSON.stringify([caller.id, url, sources, moment]))
    .digest('base64url');
  return sendVersioned(request, reply, version, async () =>
    String(reply.serialize(await readList()))
  );
}
