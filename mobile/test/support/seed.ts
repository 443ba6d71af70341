import { toFormData } from 'axios';
import type { Account } from './accounts';

export const FIXED = { rent_type: 'fixed', amount: '12000', currency: 'INR' };
export const DAILY = { rent_type: 'daily', daily_rate: '300', currency: 'INR' };
export const METERED = {
  rent_type: 'metered',
  base_amount: '1000',
  meter_rate: '8',
  meter_name: 'Electricity',
  currency: 'INR',
};

/** Each unit is a flat at 12000 a month unless it says otherwise. */
export async function seedProperty({ api }: Account, units = [], name = 'Lake View') {
  const property = await api.post('/properties', { name, address: '12 Lakeside Road' });
  if (units.length === 0) return { property, units: [] };
  const { items } = await api.post(`/properties/${property.id}/units`, {
    units: units.map((unit) => ({ type: 'flat', ...FIXED, ...unit })),
  });
  return { property, units: items };
}

export function seedTenancy({ api }: Account, unit, more = {}) {
  return api.post('/tenancies', {
    unit_id: unit.id,
    tenant_name: 'Mira Das',
    start_date: '2026-06-01',
    ...more,
  });
}

/** Flat 2A of Lake View, let to Mira Das from 1 June 2026. */
export async function seedLetUnit(landlord: Account, terms = {}, tenancy = {}) {
  const { property, units } = await seedProperty(landlord, [
    { label: 'Flat 2A', floor_label: '2nd floor', ...terms },
  ]);
  return { property, unit: units[0], tenancy: await seedTenancy(landlord, units[0], tenancy) };
}

export async function seedLink(landlord: Account, tenant: Account, tenancy) {
  const { code } = await landlord.api.post('/invites', { tenancy_id: tenancy.id });
  await tenant.api.post('/invites/redeem', { code });
  return code;
}

/** `seedLetUnit`, linked to the tenant's account. */
export async function seedLinkedUnit(landlord: Account, tenant: Account, terms = {}, tenancy = {}) {
  const seeded = await seedLetUnit(landlord, terms, tenancy);
  await seedLink(landlord, tenant, seeded.tenancy);
  return seeded;
}

/** 12000 in cash for June 2026: confirmed if the landlord logs it, and pending if the tenant does. */
export function seedLog({ api }: Account, tenancy, more = {}) {
  return api.post('/rent-logs', {
    tenancy_id: tenancy.id,
    period_start: '2026-06-01',
    amount_paid: '12000',
    paid_on: '2026-06-03',
    method: 'cash',
    ...more,
  });
}

export async function storedLogs({ api }: Account) {
  return (await api.get('/rent-logs')).items;
}

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64'
);
export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

/** A PDF or a PNG, as its name says, on a unit or a tenancy. */
export function seedFile({ api }: Account, parent, name: string, { shared = false } = {}) {
  const form = toFormData({
    parent_type: 'tenant_name' in parent ? 'tenancy' : 'unit',
    parent_id: parent.id,
    shared_with_tenant: String(shared),
  });
  form.append('file', name.endsWith('.pdf') ? PDF : PNG, name);
  return api.post('/files', form);
}

export async function seedIssuedInvoice(
  { api }: Account,
  tenancy,
  period_start: string,
  more = {}
) {
  const draft = await api.post('/invoices', { tenancy_id: tenancy.id, period_start, ...more });
  return api.post(`/invoices/${draft.id}/issue`);
}
