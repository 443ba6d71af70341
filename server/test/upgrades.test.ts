// `releases/` holds a backup made by each release, with the replies that it gave then. To add the
// present one, run: KEEP_RELEASE=1 npx vitest run upgrades
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { backUp } from '../src/backups/back-up';
import { restoreBackup } from '../src/backups/restore';
import { sweepReminders } from '../src/reminders/sweep';
import { fullAccount } from './support/full-account';
import { freshStorage, PASSWORD, TestServer, type Client } from './support/harness';
import { moveToPostgres } from './support/move-to-postgres';
import { paymentFor } from './support/records';

const RELEASES = fileURLToPath(new URL('releases', import.meta.url));
const LISTS = ['profile', 'properties', 'deleted', 'notifications', 'reminders'];

async function serverOn(storage) {
  const server = await new TestServer().start(storage);
  onTestFinished(() => server.stop());
  return server;
}

async function read(client: Client, address: string) {
  const body = await client.ok.get(address);
  return Buffer.isBuffer(body) ? { base64: body.toString('base64') } : body;
}

async function schemaOf({ db }: TestServer) {
  return (await sql`select name, sql from sqlite_schema order by name`.execute(db)).rows;
}

test.runIf(process.env.KEEP_RELEASE)('keep this release’s data', async () => {
  const server = await serverOn(await freshStorage());
  const people = {
    landlord: { email: 'asha@example.com' },
    renter: { email: 'bikash@example.com' },
  };
  const { owner, tenant, code, records } = await fullAccount(server, people);
  server.setClock('2027-06-15T10:00:00Z');
  await sweepReminders(server.services);

  const addresses = Object.entries(records).flatMap(([kind, list]) =>
    list.map(({ id }) => `/${kind}/${id}`)
  );
  const replies = {};
  for (const person of [owner, tenant]) {
    replies[person.email] = {};
    for (const address of [...LISTS.map((list) => `/${list}`), ...addresses]) {
      const { status } = await person.get(address);
      if (status === 200) replies[person.email][address] = await read(person, address);
    }
  }
  const folder = join(RELEASES, version);
  const kept = {
    now: server.now,
    token: owner.token,
    code,
    tenancy: records.tenancies[0].id,
    replies,
  };
  rmSync(folder, { recursive: true, force: true });
  await backUp(server.storage.dataDir, folder);
  writeFileSync(join(folder, 'expected.json'), JSON.stringify(kept));
});

describe.each(readdirSync(RELEASES))('data from %s', (name) => {
  async function upgraded() {
    const storage = await freshStorage();
    expect(await restoreBackup(join(RELEASES, name), storage.dataDir)).toMatchObject({
      missing: [],
    });
    if (storage.databaseUrl) await moveToPostgres(storage);
    return serverOn(storage);
  }

  test('reads as it did, and takes new records', async () => {
    const kept = JSON.parse(readFileSync(join(RELEASES, name, 'expected.json'), 'utf8'));
    const server = await upgraded();
    server.setClock(kept.now);
    for (const [email, replies] of Object.entries<object>(kept.replies)) {
      const { token } = await server
        .client()
        .ok.post('/auth/signin', { email, password: PASSWORD });
      for (const [address, reply] of Object.entries(replies)) {
        expect(await read(server.client(token), address), address).toMatchObject(reply);
      }
    }
    await (await server.signUp()).ok.post('/invites/redeem', { code: kept.code });
    const payment = paymentFor({ id: kept.tenancy }, '2027-04-01');
    await server.client(kept.token).ok.post('/rent-logs', payment);
  });

  test.skipIf(process.env.TEST_DATABASE_URL)(
    'ends with the tables of a new install, as no released migration was edited',
    async () => {
      expect(await schemaOf(await upgraded())).toEqual(
        await schemaOf(await serverOn(await freshStorage()))
      );
    }
  );
});
