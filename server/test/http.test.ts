import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../src/settings';
import { refused, useServer } from './support/harness';

const server = useServer();
const JSON_TYPE = { 'content-type': 'application/json' };

test('health and the API description need no session', async () => {
  expect(await server.client().ok.get('/health')).toEqual({ status: 'ok' });
  const { paths } = await server.client().ok.get('/openapi.json');
  expect(
    paths['/auth/signup'].post.requestBody.content['application/json'].schema.required
  ).toContain('email');
});

test('bad input names each field at fault', async () => {
  const { status, body } = await server
    .client()
    .post('/auth/signup', { email: 'x', password: 'short', display_name: 'A\0' });
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual(['email', 'password', 'display_name']);
});

test('every failure has the same shape', async () => {
  const user = await server.signUp();
  const patch = (payload, headers) => user.send('PATCH', '/profile', payload, headers);
  expect(await user.get('/nowhere')).toMatchObject(refused(404, 'not_found'));
  expect(await user.get('/profile%zz')).toMatchObject(refused(400));
  expect(await patch('{"phone":', JSON_TYPE)).toMatchObject(refused(400, 'invalid'));
  expect(await patch('[]', JSON_TYPE)).toMatchObject(refused(400, 'invalid'));
  expect(await patch('a=b', { 'content-type': 'text/plain' })).toMatchObject(refused(415));
  const oversized = await user.patch('/profile', { phone: '1'.repeat(2 * 1024 * 1024) });
  expect(oversized).toMatchObject(refused(413, 'too_large'));
  expect(oversized.body.error.message).toContain('2 MB');
});

test('a body may be empty or absent where every field is optional', async () => {
  const user = await server.signUp();
  expect((await user.patch('/profile')).status).toBe(200);
  expect((await user.send('PATCH', '/profile', '', JSON_TYPE)).status).toBe(200);
});

test('the web app is served under /app/, at any of its screens', async () => {
  const folder = join(server.storage.dataDir, 'web');
  await writeFile(join(folder, 'index.html'), '<p>app</p>');
  const { get } = server.client();
  expect(await get('/')).toMatchObject({ status: 302, headers: { location: '/app/' } });
  for (const url of ['/app', '/app/', '/app/properties/1']) {
    const { status, body } = await get(url);
    expect([status, String(body)]).toEqual([200, '<p>app</p>']);
  }
  expect(await get('/app/missing.js')).toMatchObject(refused(404));
});

test('settings have defaults, and a bad one is named', () => {
  expect(readSettings({ DATABASE_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    databaseUrl: undefined,
  });
  expect(readSettings({ PORT: '0' }).port).toBe(0);
  expect(() => readSettings({ PORT: '80a' })).toThrow(/^PORT must/);
  expect(() => readSettings({ PORT: '65536' })).toThrow(/^PORT must/);
  expect(() => readSettings({ DATABASE_URL: 'mysql://db' })).toThrow(/^DATABASE_URL must/);
});
