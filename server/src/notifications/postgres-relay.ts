import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Server } from 'socket.io';
import { postgresPool } from '../database/postgres';

/** The adapter's table is for messages over 8 KB. A push is never that, so there is none to clean. */
const AS_RARELY_AS_A_TIMER_CAN = 2 ** 31 - 1;

/** Carries pushes to users connected to other processes. Returns what closes it. */
export async function relayThroughPostgres(
  io: Server,
  databaseUrl: string
): Promise<() => Promise<void>> {
  const pool = postgresPool({ connectionString: databaseUrl, application_name: 'push-relay' });
  // The adapter replaces a lost connection without giving it back, which would drain the pool.
  const lent = new Set<PoolClient>();
  pool
    .on('acquire', (client) => lent.add(client))
    .on('release', (_error, client) => lent.delete(client))
    .on('connect', (client) => client.on('end', () => lent.has(client) && client.release(true)));

  const listening = once(pool, 'acquire');
  io.adapter(createAdapter(pool, { cleanupInterval: AS_RARELY_AS_A_TIMER_CAN }));
  // A connection runs its queries in order, so this returns once the adapter's LISTEN has.
  const [listener] = (await listening) as [PoolClient];
  await nextTurn();
  await listener.query('select 1');

  return async () => {
    await io.sockets.adapter.close();
    await pool.end();
  };
}
