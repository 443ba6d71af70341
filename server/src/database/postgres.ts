import { Socket } from 'node:net';
import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const LONGEST_SILENCE_MS = 20_000;

/** When a network fails, neither end is told, so each gives up on the other after a silence. */
const SILENCE_LIMITS: pg.PoolConfig = {
  stream() {
    const socket = new Socket();
    return socket.setTimeout(LONGEST_SILENCE_MS, () => socket.destroy());
  },
  // Frees the locks of a lost transaction. Poolers refuse it as a parameter of the connection.
  onConnect: (client) =>
    client.query(`set idle_in_transaction_session_timeout = ${LONGEST_SILENCE_MS / 2}`),
};

function poolWith(config: pg.PoolConfig): pg.Pool {
  const types = new pg.TypeOverrides();
  // Counts arrive as int8, which pg would hand over as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({ ...config, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails the query that uses it, and the pool opens another. Left without a
  // listener, the same event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return pool;
}

export function postgresPool(connectionString: string, config?: pg.PoolConfig): pg.Pool {
  return poolWith({ connectionString, ...SILENCE_LIMITS, ...config });
}

/** A patient one waits for a statement however long it takes. */
export function postgresDialect(connectionString: string, isPatient: boolean): Dialect {
  const pool = isPatient ? poolWith({ connectionString }) : postgresPool(connectionString);
  return new PostgresDialect({ pool });
}
