// SQLite lets one write run at a time, so these prove most under `npm run test:postgres`.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from './support/harness';
import { flat, landlordWith, tenancyOn } from './support/records';
import {
  DAILY,
  itemsAt,
  kindsHeardBy,
  rental,
  statusesOf,
  upload,
  uploaded,
} from './support/rentals';

const server = useServer();
const RACERS = 8;
const ONE_WINNER = [201, ...Array(RACERS - 1).fill(409)];

const race = <Reply>(run: (index: number) => Promise<Reply>) =>
  Promise.all(Array.from({ length: RACERS }, (_, index) => run(index)));

test('one of several overlapping logs is kept', async () => {
  const { owner, tenant, tryLog } = await rental(server, DAILY);
  const replies = await race((index) =>
    tryLog(index % 2 ? owner : tenant, `2027-06-0${index + 1}`)
  );
  expect(statusesOf(replies)).toEqual(ONE_WINNER);
});

test('a log sent several times at once is stored and announced once', async () => {
  const { owner, tenant, log } = await rental(server);
  const id = randomUUID();
  await race(() => log(tenant, '2027-06-01', { id }));
  expect(await itemsAt(owner, '/rent-logs')).toHaveLength(1);
  expect(await kindsHeardBy(owner)).toEqual(['linked', 'log_created']);
});

test('a log gets one verdict, and one correction', async () => {
  const { owner, tenant, log, tryLog } = await rental(server);
  const pending = await log(tenant, '2027-12-01');
  await race((index) =>
    owner.post(`/rent-logs/${pending.id}/${index % 2 ? 'confirm' : 'reject'}`, { reason: 'No' })
  );
  expect(await kindsHeardBy(tenant)).toHaveLength(1);
  const { id } = await log(owner, '2027-11-01');
  expect(
    statusesOf(
      await race((index) => tryLog(owner, `2027-0${index + 1}-01`, { corrects_log_id: id }))
    )
  ).toEqual(ONE_WINNER);
});

test('a code links one of the people who enter it', async () => {
  const { owner, units, letOut } = await landlordWith(server, [flat('A')]);
  const tenancy = await letOut(units[0]);
  await race(() => owner.ok.post('/invites', { tenancy_id: tenancy.id }));
  const codes = await itemsAt(owner, `/invites?tenancy_id=${tenancy.id}`);
  expect(codes).toHaveLength(1);
  const people = await race(() => server.signUp());
  const replies = await race((index) => people[index].post('/invites/redeem', codes[0]));
  expect(statusesOf(replies)).toEqual([200, ...ONE_WINNER.slice(1)]);
  const winner = people[replies.findIndex(({ status }) => status === 200)];
  expect(await owner.ok.get(`/tenancies/${tenancy.id}`)).toMatchObject({
    tenant_user_id: winner.id,
  });
});

test('invoices across a landlord’s properties take each number once, and a period takes one', async () => {
  const owner = await server.signUp();
  const tenancies = await race(async (index) => {
    const { id } = await owner.ok.post('/properties', { name: `House ${index}` });
    const { items } = await owner.ok.post(`/properties/${id}/units`, { units: [flat('A')] });
    return owner.ok.post('/tenancies', tenancyOn(items[0]));
  });
  const numberFor = async ({ id }, period_start) =>
    (await owner.ok.post('/invoices', { tenancy_id: id, period_start })).number;
  const numbers = await race((index) => numberFor(tenancies[index], '2027-01-01'));
  expect(numbers.sort()).toEqual(tenancies.map((_, index) => `INV-000${index + 1}`));
  expect(new Set(await race(() => numberFor(tenancies[0], '2027-02-01')))).toEqual(
    new Set(['INV-0009'])
  );
});

test('one upload becomes a unit’s 30th file, and one a log’s receipt', async () => {
  const { owner, tenant, unit, log } = await rental(server);
  for (let count = 0; count < 29; count++) await uploaded(owner, 'unit', unit);
  expect(statusesOf(await race(() => upload(owner, 'unit', unit)))).toEqual(ONE_WINNER);
  const paid = await log(tenant, '2027-06-01');
  expect(statusesOf(await race(() => upload(tenant, 'rent_log', paid)))).toEqual(ONE_WINNER);
});

test.each(['owner', 'tenant'])(
  'deleting the %s’s account amid writes breaks none of them',
  async (party) => {
    const scene = await rental(server);
    const replies = await race((index) =>
      index === 3
        ? scene[party].delete('/account')
        : scene.tryLog(index % 2 ? scene.owner : scene.tenant, `2027-0${index + 1}-01`)
    );
    expect(replies[3].status).toBe(204);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  }
);
