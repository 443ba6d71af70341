import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { removeDiscarded, withNewObject, writeObject } from '../src/files/store';
import { refused, useServer } from './support/harness';
import { dividedFlat, landlordWith, linkedTenant } from './support/records';
import {
  itemsAt,
  keysOnDisk,
  PDF,
  PNG,
  rental,
  upload,
  uploaded,
  uploadForm,
} from './support/rentals';

const server = useServer();
const SHARED = { shared_with_tenant: true };
const TEN_MB = 10 * 1024 * 1024;

const namesSeenBy = async (who, type, { id }) =>
  (await itemsAt(who, `/files?parent_type=${type}&parent_id=${id}`)).map(({ name }) => name).sort();
const pdfOf = (size) => Buffer.concat([PDF], size);

let url: string;
beforeAll(async () => {
  url = await server.app.listen({ port: 0, host: '127.0.0.1' });
});

afterEach(async () => {
  const records = await server.db.selectFrom('files').select('object_key').execute();
  expect(await keysOnDisk(server), 'the disk holds just the recorded files').toEqual(
    records.map((it) => it.object_key).sort()
  );
});

describe('an upload', () => {
  test('comes back byte for byte, typed by its bytes, in a form that can’t run', async () => {
    const { owner, unit } = await rental(server);
    const file = await uploaded(owner, 'unit', unit, {
      bytes: PDF,
      name: '../भाडा "(1)"\r\nSet-Cookie: a.html',
    });
    expect(file).toMatchObject({
      kind: 'document',
      mime: 'application/pdf',
      size_bytes: PDF.length,
      shared_with_tenant: false,
      name: '.. भाडा "(1)" Set-Cookie: a.html.pdf',
    });
    const { body, headers } = await owner.get(`/files/${file.id}`);
    expect(body).toEqual(PDF);
    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining('sandbox'),
    });
    const [, name] =
      /^attachment; filename\*=UTF-8''([\w.%-]+)$/.exec(String(headers['content-disposition'])) ??
      [];
    expect(decodeURIComponent(name)).toBe(file.name);
    expect(
      await owner.send('GET', `/files/${file.id}`, undefined, { 'if-none-match': headers.etag })
    ).toMatchObject({ status: 304 });
  });

  test.each([
    ['a page', '<html><script>alert(1)</script>', /Only images/],
    ['an SVG', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>', /Only images/],
    ['nothing', '', /Only images/],
    ['a HEIC photo', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', /HEIC.*JPEG/],
  ])('of %s is refused with the cause', async (_what, text, cause) => {
    const { owner, unit } = await rental(server);
    const reply = await upload(owner, 'unit', unit, { bytes: Buffer.from(text) });
    expect(reply).toMatchObject(refused(415, 'wrong_type'));
    expect(reply.body.error.message).toMatch(cause);
  });

  test('may be 10 MB and no more, and a sender over a real connection reads the refusal', async () => {
    const { owner, unit } = await rental(server);
    await uploaded(owner, 'unit', unit, { bytes: pdfOf(TEN_MB) });
    expect(await upload(owner, 'unit', unit, { bytes: pdfOf(TEN_MB + 1) })).toMatchObject(
      refused(413, 'too_large')
    );
    const send = async (parent, size) => {
      const body = uploadForm('unit', parent, { bytes: pdfOf(size) });
      const reply = await fetch(`${url}/files`, {
        method: 'POST',
        body,
        headers: { authorization: `Bearer ${owner.token}` },
      });
      return { status: reply.status, body: await reply.json() };
    };
    expect(await send(unit, TEN_MB + 1)).toMatchObject(refused(413, 'too_large'));
    expect(await send(unit, 3 * TEN_MB)).toMatchObject(refused(413, 'too_large'));
    expect(await send({ id: randomUUID() }, TEN_MB)).toMatchObject(refused(404));
  });

  test('that is malformed or cut short is refused, and stores nothing', async () => {
    const { owner, unit } = await rental(server);
    const whole = new Response(uploadForm('unit', unit, { bytes: pdfOf(200_000) }));
    const type = { 'content-type': whole.headers.get('content-type') };
    const bytes = Buffer.from(await whole.arrayBuffer());
    for (const length of [0, 60, 400, 100_000, bytes.length - 60]) {
      expect(
        await owner.send('POST', '/files', bytes.subarray(0, length), type),
        `${length}`
      ).toMatchObject(refused(400));
    }
    expect(
      await owner.send('POST', '/files', 'x', { 'content-type': 'multipart/form-data' })
    ).toMatchObject(refused(400));
    expect(await owner.post('/files', { parent_id: unit.id })).toMatchObject(refused(415));
    expect(await upload(owner, 'house', unit)).toMatchObject(
      refused(400, 'invalid', 'parent_type')
    );
    expect(await namesSeenBy(owner, 'unit', unit)).toEqual([]);
  });

  test('whose connection drops halfway leaves nothing behind', async () => {
    const { owner, unit } = await rental(server);
    const whole = new Response(uploadForm('unit', unit, { bytes: pdfOf(200_000) }));
    const headers = {
      ...Object.fromEntries(whole.headers),
      authorization: `Bearer ${owner.token}`,
    };
    const before = await keysOnDisk(server);
    const sending = request(`${url}/files`, { method: 'POST', headers }).on('error', () => {});
    sending.write(Buffer.from(await whole.arrayBuffer(), 0, 100_000));
    await vi.waitFor(async () => expect(await keysOnDisk(server)).not.toEqual(before), 20_000);
    sending.destroy();
    await vi.waitFor(async () => expect(await keysOnDisk(server)).toEqual(before), 20_000);
  });

  test('is refused as a unit’s 31st, though a repeat and the tenancy’s own still pass', async () => {
    const { owner, unit, tenancy } = await rental(server);
    const id = randomUUID();
    const first = await uploaded(owner, 'unit', unit, { id });
    for (let count = 1; count < 30; count++) await uploaded(owner, 'unit', unit);
    expect(await upload(owner, 'unit', unit)).toMatchObject(refused(409, 'limit'));
    expect(await uploaded(owner, 'unit', unit, { id })).toEqual(first);
    await uploaded(owner, 'tenancy', tenancy);
    await owner.ok.delete(`/files/${id}`);
    await uploaded(owner, 'unit', unit);
  });

  test('that a crash left without a record is cleared a day later, and no sooner', async () => {
    const key = await new Promise<string>((written) => {
      void withNewObject(server.services, async (key) => {
        await writeObject(server.services, key, Readable.from([PNG]));
        written(key);
        await new Promise(() => {});
      });
    });
    await removeDiscarded(server.services);
    expect(await keysOnDisk(server)).toContain(key);
    server.advanceMinutes(24 * 60);
    await removeDiscarded(server.services);
    expect(await keysOnDisk(server)).not.toContain(key);
  });
});

describe('a tenant', () => {
  test('sees a file only while it is shared', async () => {
    const { owner, tenant, unit } = await rental(server);
    const url = `/files/${(await uploaded(owner, 'unit', unit)).id}`;
    for (const isShared of [false, true, false]) {
      expect(await owner.ok.patch(url, { shared_with_tenant: isShared })).toMatchObject({
        shared_with_tenant: isShared,
      });
      expect(await namesSeenBy(tenant, 'unit', unit)).toEqual(isShared ? ['door.png'] : []);
      expect((await tenant.get(url)).status).toBe(isShared ? 200 : 404);
    }
  });

  test('who has left keeps what was shared by their last day, and nothing later', async () => {
    const { owner, tenant, unit, tenancy, end, letOut } = await rental(server);
    await uploaded(owner, 'unit', unit, { ...SHARED, name: 'before' });
    await uploaded(owner, 'tenancy', tenancy, { ...SHARED, name: 'lease' });
    const hidden = await uploaded(owner, 'unit', unit, { name: 'shared later' });
    await end(tenancy);
    await owner.ok.patch(`/files/${hidden.id}`, SHARED);
    await uploaded(owner, 'unit', unit, { ...SHARED, name: 'after' });
    await uploaded(owner, 'tenancy', tenancy, { ...SHARED, name: 'after' });
    const next = await linkedTenant(
      server,
      owner,
      await letOut(unit, { start_date: '2027-07-01' })
    );

    expect(await namesSeenBy(tenant, 'unit', unit)).toEqual(['before.png']);
    expect(await namesSeenBy(tenant, 'tenancy', tenancy)).toEqual(['lease.png']);
    expect(await tenant.get(`/files/${hidden.id}`)).toMatchObject(refused(404));
    expect(await namesSeenBy(next, 'unit', unit)).toEqual([
      'after.png',
      'before.png',
      'shared later.png',
    ]);
  });
});

describe('a receipt', () => {
  test('is attached once, to a confirmed log too, and stays shared and in place', async () => {
    const { owner, tenant, log } = await rental(server);
    const paid = await log(owner, '2027-06-01');
    const receipt = await uploaded(owner, 'rent_log', paid, { shared_with_tenant: false });
    expect(await tenant.ok.get(`/rent-logs/${paid.id}`)).toMatchObject({
      receipt_file_id: receipt.id,
    });
    expect(await tenant.ok.get(`/files/${receipt.id}`)).toEqual(PNG);
    expect(await upload(tenant, 'rent_log', paid)).toMatchObject(refused(409, 'receipt_attached'));
    expect(await owner.patch(`/files/${receipt.id}`, { shared_with_tenant: false })).toMatchObject(
      refused(400)
    );
    expect(await owner.delete(`/files/${receipt.id}`)).toMatchObject(refused(409, 'log_locked'));
  });

  test('can be swapped by the tenant until the log is confirmed', async () => {
    const { owner, tenant, log } = await rental(server);
    const paid = await log(tenant, '2027-06-01');
    const blurred = await uploaded(tenant, 'rent_log', paid);
    expect(await owner.delete(`/files/${blurred.id}`)).toMatchObject(refused(403));
    await tenant.ok.delete(`/files/${blurred.id}`);
    const clear = await uploaded(tenant, 'rent_log', paid);
    expect(await owner.ok.get(`/rent-logs/${paid.id}`)).toMatchObject({
      receipt_file_id: clear.id,
    });
  });
});

test('files stay on disk in the Deleted list, and go with a tenancy, unit or property that goes for good', async () => {
  const { owner, url, property, units, letOut } = await landlordWith(server, [
    ...dividedFlat(),
    ...[{ ...dividedFlat()[0], label: 'Other' }],
  ]);
  const [whole, room, , , other] = units;
  const mistake = await letOut(other);
  const keys = [];
  for (const [type, parent] of [
    ['tenancy', mistake],
    ['unit', room],
    ['unit', other],
  ])
    keys.push((await uploaded(owner, type, parent)).object_key);
  const left = async () => (await keysOnDisk(server)).filter((key) => keys.includes(key)).length;

  await owner.ok.delete(`/tenancies/${mistake.id}`);
  await owner.ok.delete(`/units/${whole.id}`);
  expect(await left()).toBe(2);
  await owner.ok.delete(`/deleted/units/${whole.id}`);
  expect(await left()).toBe(1);
  await owner.ok.delete(url);
  await owner.ok.delete(`/deleted/properties/${property.id}`);
  expect(await left()).toBe(0);
});
