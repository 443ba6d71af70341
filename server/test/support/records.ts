import { randomUUID } from 'node:crypto';
import type { Api, User } from './api';

export const flat = (label: string, fields = {}) => ({
  label,
  type: 'flat',
  rent_type: 'fixed',
  amount: '12000',
  currency: 'NPR',
  ...fields,
});

export const room = (label: string, fields = {}) =>
  flat(label, { type: 'room', amount: '4000', ...fields });

/** A flat on floor 2, followed by its three rooms. */
export function dividedFlat() {
  const id = randomUUID();
  const rooms = [1, 2, 3].map((number) => room(`Room ${number}`, { parent_unit_id: id }));
  return [flat('Flat 2C', { id, floor_label: '2' }), ...rooms];
}

/** A new landlord with "Lake View" holding these units, and short ways to act on it. */
export async function landlordWith(server: Api, newUnits: object[] = [], account = {}) {
  const owner = await server.signUp(account);
  const property = await owner.ok.post('/properties', { name: 'Lake View', notes: 'Roof leaks' });
  const url = `/properties/${property.id}`;
  const add = (...units) => owner.post(`${url}/units`, { units });
  const units = newUnits.length
    ? (await owner.ok.post(`${url}/units`, { units: newUnits })).items
    : [];
  const read = () => owner.ok.get(url);
  const readUnit = ({ id }) => owner.ok.get(`/units/${id}`);
  return {
    owner,
    property,
    url,
    units,
    add,
    read,
    readUnit,
    labels: async () => (await read()).units.map(({ label }) => label),
    /** Edits the unit's current version. */
    edit: async (unit, changes) => {
      const { id, version } = await readUnit(unit);
      return owner.patch(`${url}/units`, { units: [{ id, version, ...changes }] });
    },
    assign: (unit, fields = {}) => owner.post('/tenancies', tenancyOn(unit, fields)),
    letOut: (unit, fields = {}) => owner.ok.post('/tenancies', tenancyOn(unit, fields)),
    end: (tenancy, ended_at?: string) =>
      owner.ok.post(`/tenancies/${tenancy.id}/end`, { ended_at }),
  };
}

export const tenancyOn = (unit, fields = {}) => ({
  unit_id: unit.id,
  tenant_name: 'Bikash Thapa',
  start_date: '2027-01-01',
  ...fields,
});

/** A new account, linked to the tenancy. */
export async function linkedTenant(server: Api, owner: User, tenancy, account = {}): Promise<User> {
  const tenant = await server.signUp({ display_name: 'Bikash Thapa', ...account });
  const { code } = await owner.ok.post('/invites', { tenancy_id: tenancy.id });
  await tenant.ok.post('/invites/redeem', { code });
  return tenant;
}

export const paymentFor = (tenancy, period_start: string, fields = {}) => ({
  tenancy_id: tenancy.id,
  period_start,
  amount_paid: '12000',
  paid_on: '2027-06-15',
  method: 'cash',
  ...fields,
});

/** A confirmed log of 12000 for a range of days. */
export function logPeriod(owner: User, tenancy, period_start: string, period_end: string) {
  return owner.ok.post('/rent-logs', paymentFor(tenancy, period_start, { period_end }));
}
