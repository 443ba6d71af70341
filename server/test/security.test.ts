import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get as httpGet } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { resetPassword } from '../src/accounts/password-reset';
import { openDatabase } from '../src/database/open';
import { readSettings } from '../src/settings';
import { freshStorage, PASSWORD, useServer } from './support/harness';
import { ServerProcess } from './support/processes';
import { flat, landlordWith } from './support/records';

const server = useServer();

test('replies can’t be sniffed or framed, and only the web app may run scripts, its own', async () => {
  for (const url of ['/health', '/profile', '/nowhere']) {
    expect((await server.client().get(url)).headers).toMatchObject({
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  }
  writeFileSync(join(server.storage.dataDir, 'web', 'index.html'), '<p>app</p>');
  const { headers } = await server.client().get('/app/');
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';(?!.*script-src)/);
  expect(headers['strict-transport-security']).toBeUndefined();
});

test.skipIf(spawnSync('openssl', ['version']).error)('a certificate turns on HTTPS', async () => {
  const storage = await freshStorage();
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(storage.dataDir, name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext';
  const args = [...request.split(' '), 'subjectAltName=IP:127.0.0.1', '-out', cert, '-keyout', key];
  execFileSync('openssl', args, { stdio: 'ignore' });
  const settings = { TLS_CERT_FILE: cert, TLS_KEY_FILE: key };
  const { url } = await new ServerProcess(storage, settings).start();

  const [reply] = await once(get(`${url}/health`, { ca: readFileSync(cert) }), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(reply.headers['strict-transport-security']).toContain('max-age');
  expect(() => readSettings({ TLS_CERT_FILE: cert })).toThrow('TLS_KEY_FILE');
  expect(() => readSettings({ ...settings, TLS_KEY_FILE: `${key}.gone` })).toThrow(/^TLS_KEY_FILE/);
});

async function blockedAddress(settings = {}) {
  const running = await new ServerProcess(await freshStorage(), settings).start();
  const { email } = await running.signUp();
  const signIn = async (from: string, password = PASSWORD) => {
    const headers = { 'x-forwarded-for': from };
    return (await running.client().send('POST', '/auth/signin', { email, password }, headers))
      .status;
  };
  for (let tries = 0; tries < 10; tries++) await signIn('198.51.100.1', 'a wrong guess');
  return signIn;
}

test('a forwarded address is ignored by default', async () => {
  const signIn = await blockedAddress();
  expect(await signIn('198.51.100.2')).toBe(429);
});

test('behind a trusted proxy, the limits follow the address that the proxy saw', async () => {
  const signIn = await blockedAddress({ TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1' });
  expect(await signIn('198.51.100.2')).toBe(200);
  expect(await signIn('198.51.100.2, 198.51.100.1')).toBe(429);
});

test.each(['true', '0.0.0.0/0', '127.0.0.1,proxy'])('TRUSTED_PROXIES=%s is refused', (list) => {
  expect(() => readSettings({ TRUSTED_PROXIES: list })).toThrow(/^TRUSTED_PROXIES must/);
});

test('sign-ins under way during a reset leave no session behind', async () => {
  const { email } = await server.signUp();
  const signIn = () => server.client().post('/auth/signin', { email, password: PASSWORD });
  const reset = resetPassword(server.db, email, 'a new phrase');
  const replies = await Promise.all(Array.from({ length: 12 }, signIn));
  await reset;
  for (const { body } of replies) {
    expect((await server.client(body.token).get('/profile')).status).toBe(401);
  }
});

test('the log holds no token, password or invite code, even of requests that fail', async () => {
  const running = await new ServerProcess(await freshStorage()).start();
  const { owner, units, letOut } = await landlordWith(running, [flat('A')]);
  const { code } = await owner.ok.post('/invites', { tenancy_id: (await letOut(units[0])).id });
  const credentials = { email: owner.email, password: PASSWORD };
  const sendSecrets = async () => [
    await owner.post('/invites/preview', { code }),
    await owner.post('/auth/signin', credentials),
    await owner.send('POST', '/auth/signin', `${JSON.stringify(credentials)},`, {
      'content-type': 'application/json',
    }),
    await owner.get(`/invites/${code}%zz?token=${owner.token}`),
  ];
  await sendSecrets();
  const db = await openDatabase(running.storage);
  await sql`drop table attempts`.execute(db).finally(() => db.destroy());
  expect((await sendSecrets()).map(({ status }) => status)).toEqual([500, 500, 400, 400]);

  await running.stop();
  expect(running.output).toContain('/auth/signin');
  for (const secret of [owner.token, PASSWORD, code]) expect(running.output).not.toContain(secret);
});

test('a client that hangs up on a compressed reply is no fault to log', async () => {
  const running = await new ServerProcess(await freshStorage()).start();
  const flats = Array.from({ length: 2000 }, (_, index) => flat(`Flat ${index}`));
  const { owner, property } = await landlordWith(running, flats);
  const headers = { authorization: `Bearer ${owner.token}`, 'accept-encoding': 'gzip' };
  for (let tries = 0; tries < 5; tries++) {
    const asking = httpGet(`${running.url}/properties/${property.id}`, { headers, agent: false });
    const [reply] = await once(asking, 'response');
    reply.destroy();
  }
  await owner.ok.get('/profile');
  await running.stop();
  expect(running.output).not.toContain('"level":50');
});
