import { expect, test, vi } from 'vitest';
import { useServer } from './support/harness';
import { flat, landlordWith, linkedTenant, paymentFor, tenancyOn } from './support/records';

const server = useServer();

async function landlordOf(count: number) {
  const labels = Array.from({ length: count }, (_, index) => flat(`Flat ${index + 1}`));
  const { owner, property, units } = await landlordWith(server, labels);
  const tenancies = await Promise.all(
    units.map((unit) => owner.ok.post('/tenancies', tenancyOn(unit)))
  );
  for (const { id, start_date } of tenancies) {
    await owner.ok.post('/rent-logs', paymentFor({ id }, start_date));
    await owner.ok.post('/invoices', { tenancy_id: id, period_start: start_date });
    const { id: spare } = await owner.ok.post('/properties', { name: 'Annex' });
    await owner.ok.delete(`/properties/${spare}`);
  }
  return { owner, property, tenancies };
}

async function queriesByList(count: number) {
  const { owner, property } = await landlordOf(count);
  const lists = ['/properties', `/properties/${property.id}`, '/tenancies', '/rent-logs'];
  lists.push('/invoices', '/search?q=flat', '/deleted', '/reminders', '/reminders/schedule');
  const executed = vi.spyOn(server.db.getExecutor(), 'executeQuery');
  const counts: number[] = [];
  for (const list of lists) {
    executed.mockClear();
    await owner.ok.get(list);
    counts.push(executed.mock.calls.length);
  }
  executed.mockRestore();
  return counts;
}

// The spy can't count the queries of another process.
const spansProcesses = process.env.TEST_PROCESSES === '2';

test.skipIf(spansProcesses)('a list of twelve takes as many queries as a list of two', async () => {
  const few = await queriesByList(2);
  expect(Math.min(...few)).toBeGreaterThan(1);
  expect(await queriesByList(12)).toEqual(few);
});

test('a list is a 304 until either party changes what it shows', async () => {
  const { owner, tenancies } = await landlordOf(1);
  const tenant = await linkedTenant(server, owner, tenancies[0]);
  const held = { 'if-none-match': (await tenant.get('/tenancies')).headers.etag };
  expect((await tenant.send('GET', '/tenancies', undefined, held)).status).toBe(304);

  await owner.ok.patch('/profile', { display_name: 'Asha Gurung' });
  const renamed = await tenant.send('GET', '/tenancies', undefined, held);
  expect(renamed.body.items).toMatchObject([{ landlord_name: 'Asha Gurung' }]);

  expect((await owner.ok.get('/tenancies')).items[0].tenant_user_id).toBe(tenant.id);
  await tenant.ok.delete('/account');
  expect((await owner.ok.get('/tenancies')).items[0].tenant_user_id).toBeNull();
});
