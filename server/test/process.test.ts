import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage, PASSWORD } from './support/harness';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));

function launch(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', ...settings },
  });
  const exit = once(child, 'close');
  const stop = () => child.kill() && exit;
  onTestFinished(async () => void (await stop()));
  let output = '';
  const started = new Promise((resolve) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => /Data folder/.test((output += text)) && resolve(undefined));
  });
  return Promise.race([started, exit]).then(() => ({
    output,
    url: /http:\S+/.exec(output)?.[0],
    exit,
    stop,
  }));
}

test('two processes can start together on a new database, share it and stop cleanly', async () => {
  const { dataDir, databaseUrl = '', remove } = await createStorage();
  onTestFinished(remove);
  const [first, second] = await Promise.all(
    [1, 2].map(() => launch({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl }))
  );
  for (const { output } of [first, second]) expect(output).toContain(`Data folder: ${dataDir}`);

  const signUp = await fetch(`${first.url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'asha@example.com', password: PASSWORD, display_name: 'Asha' }),
  });
  const headers = { authorization: `Bearer ${(await signUp.json()).token}` };
  expect((await fetch(`${second.url}/profile`, { headers })).status).toBe(200);

  // Windows has no signal that a process can answer.
  if (process.platform !== 'win32') expect(await first.stop()).toEqual([0, null]);
});

test('a bad setting stops the start and is named', async () => {
  const { output, exit } = await launch({ PORT: 'eighty' });
  expect(output).toContain('PORT must be');
  expect(await exit).toEqual([1, null]);
});
