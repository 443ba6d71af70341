import { Cron } from 'croner';
import { sql } from 'kysely';
import { postgresPool } from '../database/postgres';
import type { Database } from '../database/tables';
import { reportingFaults } from '../faults';

const CHANNEL = 'pushes';
const EVERY_TWO_SECONDS = '*/2 * * * * *';

export interface Relay<Message> {
  /** Reaches every process, this one included. PostgreSQL takes up to 8 KB. */
  publish(message: Message): Promise<void>;
  close(): Promise<void>;
}

export async function relayThroughPostgres<Message>(
  db: Database,
  databaseUrl: string,
  hear: (message: Message) => Promise<void>
): Promise<Relay<Message>> {
  const listener = postgresPool(databaseUrl, { max: 1, application_name: 'push-relay' });
  listener.on('connect', (client) =>
    client.on('notification', ({ payload = '' }) =>
      reportingFaults('A push', () => hear(JSON.parse(payload)))
    )
  );
  // Repeating it changes nothing on a live connection, and has the pool replace a lost one.
  const listen = async (): Promise<void> => void (await listener.query(`listen ${CHANNEL}`));
  await listen();
  const renewal = new Cron(EVERY_TWO_SECONDS, { protect: true, catch: true }, listen);

  return {
    async publish(message) {
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`.execute(db);
    },
    async close() {
      renewal.stop();
      await listener.end();
    },
  };
}
