import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { lineTo } from './support/database-line';
import { freshStorage, refused } from './support/harness';
import { ServerProcess } from './support/processes';
import { flat } from './support/records';
import { keysOnDisk, PDF, rental, upload, uploaded } from './support/rentals';
import { Traffic } from './support/traffic';

const MB = 1024 * 1024;
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

test.skipIf(spawnSync('prlimit').error)('a full disk is named, and spoils nothing', async () => {
  const server = await new ServerProcess(await freshStorage()).start();
  const { owner, unit, add, labels } = await rental(server);
  const limitFiles = (bytes) =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const scan = { bytes: Buffer.concat([PDF], 8 * MB) };

  limitFiles(6 * MB);
  expect(await upload(owner, 'unit', unit, scan)).toMatchObject(refused(507, 'disk_full'));
  expect(await keysOnDisk(server)).toEqual([]);
  if (!onPostgres) {
    limitFiles(0);
    expect(await add(flat('B'), flat('C'))).toMatchObject(refused(507, 'disk_full'));
  }
  expect(await labels()).toEqual(['Flat 2A']);

  limitFiles('unlimited');
  await uploaded(owner, 'unit', unit, scan);
  expect((await add(flat('B'), flat('C'))).status).toBe(201);
});

async function serverOnLine() {
  const { dataDir, databaseUrl } = await freshStorage();
  const line = await lineTo(databaseUrl);
  return { line, server: await new ServerProcess({ ...line, dataDir }).start() };
}

test.runIf(onPostgres)('a lost database is named, and the server carries on after', async () => {
  const { server, line } = await serverOnLine();
  // More cuts than the pool has connections, so that one which leaked at each would show.
  for (let writes = 1; writes <= 12; writes++) {
    const traffic = await Traffic.on(server);
    const failures = await traffic.around(writes, line.cut);
    for (const { message } of failures) expect(message).toContain('database_unavailable');
    expect(await server.client().get('/health')).toMatchObject(
      refused(503, 'database_unavailable')
    );
    await line.mend();
    await traffic.expectWhole();
    await traffic.expectNothingLost();
  }
  expect(await server.stop()).toBe(0);
});

test.runIf(onPostgres)(
  'a database that falls silent in a write is named, and lets go of the lock',
  { timeout: 120_000 },
  async () => {
    const { server, line } = await serverOnLine();
    const { add, labels } = await rental(server);
    line.fallSilentAt('insert into "units"');
    expect(await add(flat('B'))).toMatchObject(refused(503, 'database_unavailable'));

    await line.mend();
    expect((await add(flat('C'))).status).toBe(201);
    expect(await labels()).toEqual(['C', 'Flat 2A']);
    expect(await server.stop()).toBe(0);
  }
);

/** Sends a body that never ends, so any answer comes before all of it has been read. */
async function sendEndlessly(url: string, headers, opening: string) {
  const sending = request(url, { method: 'POST', headers, agent: false });
  sending.write(opening);
  const filler = Buffer.alloc(64 * 1024, 'x');
  const endless = new Readable({ read: () => endless.push(filler) });
  endless.pipe(sending);
  const outcome = await new Promise((resolve) =>
    sending
      .on('response', ({ statusCode }) => resolve(statusCode))
      .on('error', () => resolve('cut'))
  );
  sending.destroy();
  return outcome;
}

test.runIf(process.platform === 'linux')(
  'endless bodies are refused in little memory',
  async () => {
    const server = await new ServerProcess(await freshStorage()).start();
    const { owner, unit } = await rental(server);
    const part = (name: string) => `--cut\r\ncontent-disposition: form-data; name=${name}\r\n\r\n`;
    const fields = `${part('parent_type')}unit\r\n${part('parent_id')}${unit.id}\r\n`;
    const form = 'multipart/form-data; boundary=cut';
    const bodies = [
      ['/properties', 'application/json', '{"name": "'],
      ['/files', form, `${fields}${part('file; filename=scan.pdf')}${PDF}`],
      ['/files', form, `${fields}${part('name')}`],
      ['/files', form, ''],
    ];
    for (const [path, type, opening] of bodies) {
      const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
      const outcomes = await Promise.all(
        Array.from({ length: 8 }, () => sendEndlessly(server.url + path, headers, opening))
      );
      // A sender who doesn't stop to read may find the connection closed before it sees the answer.
      for (const outcome of outcomes) expect([413, 'cut']).toContain(outcome);
    }
    const peakKb = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))[1];
    expect(Number(peakKb) / 1024).toBeLessThan(250);
    await uploaded(owner, 'unit', unit);
  }
);
