import type { Api } from './api';
import { dividedFlat, flat } from './records';
import { DAILY, METERED, PDF, rental, uploaded } from './rentals';

/** A landlord and a linked tenant with every kind of record, in every state. */
export async function fullAccount(server: Api, people = {}) {
  const scene = await rental(server, {}, people);
  const { owner, tenant, unit, log, invoice, letOut } = scene;
  const more = [flat('Shop', METERED), flat('Guest room', DAILY), flat('Shed'), ...dividedFlat()];
  const [shop, guestRoom, shed, ...rest] = (await scene.add(...more)).body.items;
  await scene.edit(unit, { amount: '13000', effective_from: '2027-09-01' });
  await owner.ok.delete(`/units/${shed.id}`);
  const sold = await owner.ok.post('/properties', { name: 'Sold' });
  await owner.ok.delete(`/properties/${sold.id}`);

  const plot = await owner.ok.post('/properties', { name: 'Plot' });

  const [metered, ended] = [await letOut(shop), await letOut(guestRoom)];
  const unlogged = await letOut(rest[1]);
  await scene.end(ended, '2027-03-15');
  const { code } = await owner.ok.post('/invites', { tenancy_id: metered.id });

  const january = await log(owner, '2027-01-01');
  const readings = { prev_reading: '450', curr_reading: '500' };
  const logs = [
    january,
    await log(owner, '2027-01-01', { corrects_log_id: january.id }),
    await log(owner, '2027-01-01', { tenancy_id: metered.id, ...readings }),
    await log(owner, '2027-01-01', { tenancy_id: ended.id, period_end: '2027-01-10' }),
    await log(tenant, '2027-02-01'),
    await log(tenant, '2027-03-01'),
  ];
  await owner.ok.post(`/rent-logs/${logs[4].id}/reject`, { reason: 'Not received' });
  const invoices = [await invoice('2027-01-01'), await invoice('2027-02-01')];
  await owner.ok.post(`/invoices/${invoices[0].id}/issue`);
  const files = [
    await uploaded(owner, 'unit', unit, { shared_with_tenant: true }),
    await uploaded(owner, 'tenancy', scene.tenancy, { bytes: PDF, fileName: 'lease.pdf' }),
    await uploaded(tenant, 'rent_log', logs[5]),
  ];
  const records = {
    properties: [scene.property, sold, plot],
    units: [unit, shop, guestRoom, shed, ...rest],
    tenancies: [scene.tenancy, metered, ended, unlogged],
    'rent-logs': logs,
    invoices,
    files,
  };
  return { owner, tenant, code, records };
}
