import { readdir, rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { objectPath } from '../src/files/store';
import { freshStorage } from './support/harness';
import { command, ServerProcess } from './support/processes';
import { keysOnDisk, rental, uploaded } from './support/rentals';
import { Traffic } from './support/traffic';

const failedWith = (words: string) => ({ status: 1, output: expect.stringContaining(words) });

describe.skipIf(process.env.TEST_DATABASE_URL)('on SQLite', () => {
  async function scene() {
    const server = await new ServerProcess(await freshStorage()).start();
    const [folder, target] = [join((await freshStorage()).dataDir, 'monday'), await freshStorage()];
    return { server, folder, target, backUp: () => command(server.storage, ['backup', folder]) };
  }

  test('a backup made amid writes, uploads and deletions comes back whole', async () => {
    const { server, folder, target, backUp } = await scene();
    const traffic = await Traffic.on(server);
    let before: string[];
    const failures = await traffic.around(30, async () => {
      before = traffic.lasting;
      expect(await backUp()).toMatchObject({ status: 0 });
    });
    expect(failures).toEqual([]);
    expect(await command(target, ['restore', folder])).toMatchObject({ status: 0 });
    expect(await readdir(folder)).toEqual(['files', 'records.sqlite']);

    const owner = (await new ServerProcess(target).start()).client(traffic.token);
    for (const address of before) await owner.ok.get(address);
    const fileCount = await traffic.expectWhole(owner);
    expect(fileCount).toBeGreaterThan(0);
    expect(await keysOnDisk({ storage: { dataDir: folder } })).toHaveLength(fileCount);
  });

  test('neither command overwrites records, and a damaged backup restores nothing', async () => {
    const { server, folder, target, backUp } = await scene();
    expect(await command(target, ['backup', folder])).toEqual(failedWith('DATA_DIR'));
    expect(await command(target, ['restore', folder])).toEqual(failedWith('not a finished backup'));
    await backUp();
    const user = await server.signUp();
    expect(await backUp()).toEqual(failedWith('already holds'));
    expect(await command(server.storage, ['restore', folder])).toEqual(failedWith('already holds'));
    await user.ok.get('/profile');

    await truncate(join(folder, 'records.sqlite'), 20_000);
    expect(await command(target, ['restore', folder])).toEqual(failedWith('damaged'));
    expect(await readdir(target.dataDir)).toEqual(['web']);
  });

  test('a file that is already lost is reported, and the rest is still copied', async () => {
    const { server, folder, backUp } = await scene();
    const { owner, unit } = await rental(server);
    for (const fileName of ['door.png', 'roof.png'])
      await uploaded(owner, 'unit', unit, { fileName });
    const [lost, kept] = await keysOnDisk(server);
    await rm(objectPath(server.storage, lost));
    expect(await backUp()).toEqual(failedWith(lost));
    expect(await keysOnDisk({ storage: { dataDir: folder } })).toEqual([kept]);
  });
});

test.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL, backup points to pg_dump', async () => {
  const storage = await freshStorage();
  expect(await command(storage, ['backup', storage.dataDir])).toEqual(failedWith('pg_dump'));
});
