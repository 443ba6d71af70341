import { expect, test } from 'vitest';
import { prepared } from '../src/database/prepared';
import { useServer } from './support/harness';

const server = useServer();

test('a query is built once for each shape, and its values stay values', async () => {
  const keys = ['0', '1', "'; drop table attempts; --", '?', '$1', 'कोठा'];
  const rows = keys.map((key, failures) => ({ key, failures, expires_at: '' }));
  await server.db.insertInto('attempts').values(rows).execute();
  let builds = 0;
  const find = prepared((db, { among, least, reversed }) => {
    builds++;
    const query = db
      .selectFrom('attempts')
      .select('key')
      .where('key', 'in', among)
      .orderBy('failures', reversed ? 'desc' : 'asc');
    return least ? query.where('failures', '>=', least) : query;
  });
  const keysFor = async (args) => (await find(server.db, args)).map(({ key }) => key);

  for (const key of keys) expect(await keysFor({ among: [key], least: 0 })).toEqual([key]);
  expect(await keysFor({ among: ['1'], least: 2 })).toEqual([]);
  expect(builds).toBe(1);

  expect(await keysFor({ least: 1, among: ['1'] })).toEqual(['1']);
  expect(await keysFor({ among: keys, least: null, reversed: false })).toEqual(keys);
  expect(await keysFor({ among: keys, least: null, reversed: true })).toEqual(keys.toReversed());
  const tooLongToKeep = [...Array(2000).fill('none'), '?'];
  expect(await keysFor({ among: tooLongToKeep })).toEqual(['?']);
});
