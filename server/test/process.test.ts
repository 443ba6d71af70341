import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { freshStorage, PASSWORD, refused } from './support/harness';
import { command, ServerProcess } from './support/processes';
import { statusesOf } from './support/rentals';

async function twoProcesses() {
  const storage = await freshStorage();
  return Promise.all([1, 2].map(() => new ServerProcess(storage).start()));
}

test('two processes can start together on a new database, share it and stop cleanly', async () => {
  const [first, second] = await twoProcesses();
  expect(first.output).toContain(`Data folder: ${first.storage.dataDir}`);
  const { token } = await first.signUp();
  await second.client(token).ok.get('/profile');

  // Windows has no signal that a process can answer.
  if (process.platform !== 'win32') expect(await first.stop()).toBe(0);
});

test('guesses sent all at once to two processes get ten verdicts between them', async () => {
  const servers = await twoProcesses();
  const { email, token } = await servers[0].signUp();
  const guesses = {
    '/auth/signin': { email, password: 'a wrong guess' },
    '/invites/preview': { code: 'AAAAAAAA' },
  };
  for (const [url, guess] of Object.entries(guesses)) {
    const replies = await Promise.all(
      Array.from({ length: 60 }, (_, index) => servers[index % 2].client(token).post(url, guess))
    );
    expect(statusesOf(replies).slice(9, 11)).toEqual([expect.toBeOneOf([401, 404]), 429]);
    expect(statusesOf(replies).at(-1)).toBe(429);
  }
});

test('a bad setting stops the start and is named', async () => {
  const { storage, url } = await new ServerProcess(await freshStorage()).start();
  const file = join(storage.dataDir, 'notes.txt');
  await writeFile(file, 'not a folder, and not a certificate');
  const { port } = new URL(url);
  for (const settings of [
    { PORT: 'eighty' },
    { PORT: port },
    { HOST: '192.0.2.1' },
    { DATA_DIR: file },
    { DATABASE_URL: `postgres://asha:hunter2@127.0.0.1:${port}/records` },
    { TLS_CERT_FILE: file, TLS_KEY_FILE: file },
  ]) {
    const { status, output } = await command(storage, [], { settings });
    expect([status, output]).toEqual([1, expect.stringContaining(Object.keys(settings)[0])]);
    expect(output).not.toMatch(/hunter2|\n +at /);
  }
});

test('reset-password takes the password from its input and ends the sessions', async () => {
  const server = await new ServerProcess(await freshStorage()).start();
  const [user, bystander] = [await server.signUp(), await server.signUp()];
  const reset = (input: string, ...args: string[]) =>
    command(server.storage, ['reset-password', ...args], { input });
  const signIn = (password) => server.client().post('/auth/signin', { ...user, password });

  expect((await reset('short\n', user.email)).output).toContain('at least 8');
  expect((await reset('a new phrase\n', 'nobody@example.com')).output).toContain('No account');
  expect((await reset('', user.email, 'a new phrase')).status).toBe(1);
  await user.ok.get('/profile');

  expect((await reset('a new phrase\r\n', user.email.toUpperCase())).status).toBe(0);
  expect(await user.get('/profile')).toMatchObject(refused(401));
  expect(await signIn(PASSWORD)).toMatchObject(refused(401));
  expect((await signIn('a new phrase')).status).toBe(200);
  await bystander.ok.get('/profile');
});
