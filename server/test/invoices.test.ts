import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused, useServer } from './support/harness';
import { flat } from './support/records';
import { itemsAt, kindsHeardBy, METERED, rental } from './support/rentals';

const server = useServer();

test('August at 12000 is one line, with a number and all that its PDF shows', async () => {
  const { invoice } = await rental(server);
  expect(await invoice('2027-08-01')).toMatchObject({
    number: 'INV-0001',
    state: 'draft',
    period_end: '2027-08-31',
    total: '12000.00',
    currency: 'NPR',
    lines: [{ label: 'Rent', qty: '1', rate: '12000.00', total: '12000.00' }],
    landlord_name: 'Asha Rai',
    tenant_name: 'Bikash Thapa',
    unit_name: 'Flat 2A',
    property_name: 'Lake View',
  });
});

test('the tenant sees it, and is told, only once it is issued', async () => {
  const { owner, tenant, invoice } = await rental(server);
  const url = `/invoices/${(await invoice('2027-08-01')).id}`;
  expect(await tenant.get(url)).toMatchObject(refused(404));
  expect(await tenant.post(`${url}/issue`)).toMatchObject(refused(404));
  expect(await itemsAt(tenant, '/invoices')).toEqual([]);
  const issued = await owner.ok.post(`${url}/issue`);
  expect(issued).toMatchObject({ state: 'issued', issued_on: '2027-06-15' });
  server.setClock('2027-06-20');
  expect(await owner.ok.post(`${url}/issue`)).toEqual(issued);
  expect(await itemsAt(tenant, '/invoices')).toEqual([{ ...issued, role: 'tenant' }]);
  expect(await kindsHeardBy(tenant)).toEqual(['invoice_issued']);
});

test('generating again refreshes a draft, opens an issued invoice, or drafts its replacement', async () => {
  const { owner, url, unit, tenancy, edit, invoice } = await rental(server);
  const reprice = (amount) => edit(unit, { amount, effective_from: '2027-08-01' });
  const { id } = await invoice('2027-08-01');
  await reprice('13000');
  expect(await invoice('2027-08-01')).toMatchObject({ id, number: 'INV-0001', total: '13000.00' });
  const issued = await owner.ok.post(`/invoices/${id}/issue`);

  await owner.ok.patch(url, { name: 'Hill View' });
  await owner.ok.patch(`/tenancies/${tenancy.id}`, { tenant_name: 'B. Thapa' });
  expect(await invoice('2027-08-01')).toEqual(issued);

  await reprice('14000');
  const second = await invoice('2027-08-01');
  expect(second).toMatchObject({
    number: 'INV-0002',
    state: 'draft',
    replaces_number: 'INV-0001',
    property_name: 'Hill View',
  });
  await owner.ok.post(`/invoices/${second.id}/issue`);
  await reprice('13000');
  expect(await invoice('2027-08-01')).toMatchObject({
    number: 'INV-0003',
    replaces_invoice_id: second.id,
  });
  expect(await owner.ok.get(`/invoices/${id}`)).toEqual(issued);

  await reprice('14000');
  expect(await invoice('2027-08-01')).toMatchObject({ id: second.id });
  expect((await itemsAt(owner, `/invoices?unit_id=${unit.id}`)).map((it) => it.number)).toEqual([
    'INV-0002',
    'INV-0001',
  ]);
});

test('a metered invoice takes its log’s readings, or asks for them once', async () => {
  const { owner, tenancy, log, invoice } = await rental(server, METERED);
  await log(owner, '2027-01-01', { prev_reading: '400', curr_reading: '450' });
  expect(
    (await invoice('2027-01-01', { curr_reading: '999' })).lines.map((line) => line.total)
  ).toEqual(['1000.00', '400.00']);
  expect(
    await owner.post('/invoices', { tenancy_id: tenancy.id, period_start: '2027-02-01' })
  ).toMatchObject(refused(400, 'invalid', 'curr_reading'));
  const february = await invoice('2027-02-01', { curr_reading: '450.7' });
  expect(february).toMatchObject({ prev_reading: '450', total: '1005.60' });
  expect(await invoice('2027-02-01')).toEqual(february);
});

test('a number is never used again, even after its invoice is deleted for good', async () => {
  const { owner, unit, tenancy, add, end, letOut, invoice } = await rental(server);
  await invoice('2027-01-01');
  await end(tenancy);
  await owner.ok.delete(`/units/${unit.id}`);
  await owner.ok.delete(`/deleted/units/${unit.id}`);
  const next = await letOut((await add(flat('B'))).body.items[0]);
  expect(
    await owner.ok.post('/invoices', { tenancy_id: next.id, period_start: '2027-01-01' })
  ).toMatchObject({ number: 'INV-0002' });
});

test('a repeated id returns the first invoice, and a day that starts no period is refused', async () => {
  const { owner, tenancy, invoice } = await rental(server);
  const id = randomUUID();
  const first = await invoice('2027-01-01', { id });
  expect(await invoice('2027-02-01', { id })).toEqual(first);
  expect(
    await owner.post('/invoices', { tenancy_id: tenancy.id, period_start: '2027-02-02' })
  ).toMatchObject(refused(400, 'invalid', 'period_start'));
});
