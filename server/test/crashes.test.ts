import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { removeDiscarded } from '../src/files/store';
import { freshStorage, TestServer } from './support/harness';
import { ServerProcess } from './support/processes';
import { keysOnDisk } from './support/rentals';
import { Traffic } from './support/traffic';

const KILLS = Number(process.env.TEST_KILLS ?? 3);

test(
  `${KILLS} kills amid writes lose nothing and leave nothing by halves`,
  { timeout: KILLS * 20_000 },
  async () => {
    const storage = await freshStorage();
    const server = await new ServerProcess(storage).start();
    const moments = fc.tuple(fc.integer({ min: 5, max: 40 }), fc.nat(15));
    const rounds: Traffic[] = [];
    for (const [writes, delay] of fc.sample(moments, { seed: 9, numRuns: KILLS, unbiased: true })) {
      const traffic = await Traffic.on(server);
      const failures = await traffic.around(writes, async () => {
        await sleep(delay);
        await server.stop('SIGKILL');
      });
      // Cut connections, and never a refusal.
      for (const failure of failures) expect(failure).toBeInstanceOf(TypeError);
      await server.start();
      await traffic.expectWhole();
      await traffic.expectNothingLost();
      rounds.push(traffic);
    }
    for (const traffic of rounds) await traffic.expectNothingLost();
    await server.stop();

    // What the uploads that were cut short left on the disk goes in time.
    const later = await new TestServer().start(storage);
    later.setClock('2199-01-01');
    await removeDiscarded(later.services);
    const records = await later.db.selectFrom('files').select('object_key').execute();
    await later.stop();
    expect(await keysOnDisk(later)).toEqual(records.map(({ object_key }) => object_key).sort());
  }
);
