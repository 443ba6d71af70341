import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Api, Client } from './api';
import { flat, landlordWith, linkedTenant, paymentFor } from './records';

export const DAILY = { rent_type: 'daily', daily_rate: '300', amount: undefined };
export const METERED = {
  rent_type: 'metered',
  base_amount: '1000',
  meter_rate: '8',
  meter_name: 'Electricity',
  amount: undefined,
};

/** Flat 2A at Lake View, let from 1 January 2027 to a linked tenant. */
export async function rental(
  server: Api,
  terms = {},
  { dates = {}, landlord = {}, renter = {} } = {}
) {
  const scene = await landlordWith(server, [flat('Flat 2A', terms)], landlord);
  const { owner } = scene;
  const [unit] = scene.units;
  const tenancy = await scene.letOut(unit, dates);
  const tenant = await linkedTenant(server, owner, tenancy, renter);
  return {
    ...scene,
    unit,
    tenancy,
    tenant,
    tryLog: (who: Client, start: string, fields = {}) =>
      who.post('/rent-logs', paymentFor(tenancy, start, fields)),
    log: (who: Client, start: string, fields = {}) =>
      who.ok.post('/rent-logs', paymentFor(tenancy, start, fields)),
    invoice: (period_start: string, fields = {}) =>
      owner.ok.post('/invoices', { tenancy_id: tenancy.id, period_start, ...fields }),
  };
}

export const itemsAt = async (who: Client, url: string) => (await who.ok.get(url)).items;

export const kindsHeardBy = async (who: Client) =>
  (await itemsAt(who, '/notifications')).map(({ kind }) => kind).sort();

export const statusesOf = (replies: { status: number }[]) =>
  replies.map(({ status }) => status).sort();

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64'
);
export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

export function uploadForm(
  parent_type: string,
  parent: { id: string },
  { bytes = PNG, fileName = 'door.png', ...fields }: Record<string, unknown> = {}
) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ parent_type, parent_id: parent.id, ...fields }))
    form.append(name, String(value));
  form.append(
    'file',
    new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/png' }),
    String(fileName)
  );
  return form;
}

export const upload = (who: Client, ...form: Parameters<typeof uploadForm>) =>
  who.post('/files', uploadForm(...form));

export const uploaded = (who: Client, ...form: Parameters<typeof uploadForm>) =>
  who.ok.post('/files', uploadForm(...form));

export async function keysOnDisk(server: { storage: { dataDir: string } }) {
  const entries = await readdir(join(server.storage.dataDir, 'files'), {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}
