import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresPool(config: pg.PoolConfig): pg.Pool {
  const types = new pg.TypeOverrides();
  // Counts arrive as int8, which pg would hand over as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    ...config,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection fails the query that uses it, and the pool opens another. Left without a
  // listener, the same event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return pool;
}

export function postgresDialect(connectionString: string): Dialect {
  return new PostgresDialect({ pool: postgresPool({ connectionString }) });
}
