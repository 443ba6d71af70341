import { randomUUID } from 'node:crypto';
import {
  localDay,
  plusMonths,
  type NewUnit,
  type Property,
  type Session,
  type Unit,
} from '@landlord-tenant/domain';

export const EXAMPLE_ACCOUNT = { email: 'demo@example.com', password: 'lake-view-demo' };

const fixed = (amount: string) => ({ rent_type: 'fixed', amount, currency: 'NPR' }) as const;
const METERED = {
  rent_type: 'metered',
  base_amount: '4500',
  meter_rate: '12.5',
  meter_name: 'Electricity',
  currency: 'NPR',
} as const;

function lakeView(): NewUnit[] {
  const shared = randomUUID();
  return [
    ...[1, 2, 3].map((number): NewUnit => ({
      label: `Shutter ${number}`,
      type: 'shutter',
      floor_label: 'Ground',
      ...fixed('18000'),
      deposit: '54000',
    })),
    ...['1A', '1B', '1C', '2A', '2B'].map((door): NewUnit => ({
      label: `Flat ${door}`,
      type: 'flat',
      floor_label: door.charAt(0),
      ...fixed('12000'),
      deposit: '24000',
    })),
    { id: shared, label: 'Flat 2C', type: 'flat', floor_label: '2', ...fixed('14000') },
    ...[1, 2, 3].map((number): NewUnit => ({
      label: `Room ${number}`,
      type: 'room',
      parent_unit_id: shared,
      ...METERED,
    })),
    {
      label: 'Guest room',
      type: 'room',
      floor_label: 'Roof',
      rent_type: 'daily',
      daily_rate: '900',
      currency: 'NPR',
    },
  ];
}

const TENANTS: Record<string, string> = {
  'Shutter 1': 'Himal Pharmacy',
  'Shutter 2': 'Annapurna Tailors',
  'Flat 1A': 'Sita Gurung',
  'Flat 1C': 'Ramesh Karki',
  'Flat 2A': 'Anita Shrestha',
  'Room 1': 'Bikash Thapa',
  'Whole house': 'Maya Tamang',
};

/** Enters an example landlord's records through the API, as the app would. */
export async function seedExampleAccount(serverUrl: string): Promise<void> {
  let token = '';
  async function send<Reply>(method: string, path: string, body: object): Promise<Reply> {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const reply = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) });
    if (!reply.ok) throw new Error(`${method} ${path} failed: ${await reply.text()}`);
    return reply.json();
  }

  const firstOfMonth = `${localDay(new Date()).slice(0, 8)}01`;
  async function enter(name: string, address: string, units: NewUnit[]): Promise<void> {
    const { id } = await send<Property>('POST', '/properties', { name, address });
    const { items } = await send<{ items: Unit[] }>('POST', `/properties/${id}/units`, { units });
    for (const [index, unit] of items.entries()) {
      const tenant_name = TENANTS[unit.label];
      const start_date = plusMonths(firstOfMonth, -1 - (index % 4));
      if (tenant_name)
        await send('POST', '/tenancies', { unit_id: unit.id, tenant_name, start_date });
    }
  }

  ({ token } = await send<Session>('POST', '/auth/signup', {
    ...EXAMPLE_ACCOUNT,
    display_name: 'Asha Rai',
  }));
  await send('PATCH', '/profile', { active_role: 'landlord' });
  await enter('Lake View', 'Lakeside, Pokhara', lakeView());
  await enter('Hill Cottage', 'Sarangkot, Pokhara', [
    { label: 'Whole house', type: 'house', ...fixed('90000'), period: 'quarterly' },
  ]);
}
