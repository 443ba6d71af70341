// Installs the package outside the checkout, from a tarball and from git, and uses each copy.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import manifest from '../package.json';
import { MOBILE, ROOT } from './support/commands';
import { seedExampleAccount } from './support/example-account';

const folder = mkdtempSync(join(tmpdir(), 'landlord-tenant-install-'));

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--no-audit', '--no-fund'], { cwd, stdio: 'inherit' });
}

/** The fonts and images, whose paths and names are the same in every build. */
function webAssets(): string[] {
  const build = join(MOBILE, 'dist');
  return readdirSync(join(build, 'assets'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => `/app/${relative(build, join(entry.parentPath, entry.name))}`);
}

async function useServer(url: string): Promise<void> {
  await seedExampleAccount(url);
  const page = await (await fetch(url)).text();
  const linked = page.match(/(?<=")\/app\/[^"]+/g) ?? [];
  assert(
    linked.some((path) => path.endsWith('.js')),
    'The page loads no script.'
  );
  for (const path of [...linked, ...webAssets()]) {
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
  }
}

async function installAndUse(name: string, ...source: string[]): Promise<void> {
  const prefix = join(folder, name);
  npm(folder, 'install', '--global', `--prefix=${prefix}`, ...source);
  const server = spawn(join(prefix, 'bin', manifest.name), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: join(prefix, 'data') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  try {
    const [output] = await Promise.race([once(server.stdout, 'data'), exit]);
    const url = /http:\S+/.exec(String(output))?.[0];
    assert(url, 'The server did not start.');
    await useServer(url);
    console.log(`Installed from ${name}, the command serves the API and the web app.`);
  } finally {
    server.kill();
    await exit;
  }
}

try {
  npm(ROOT, 'pack', `--pack-destination=${folder}`, '--loglevel=warn');
  await installAndUse('tarball', join(folder, `${manifest.name}-${manifest.version}.tgz`));
  await installAndUse('git', '--install-links', `git+${pathToFileURL(join(ROOT, '.git'))}`);
} finally {
  rmSync(folder, { recursive: true });
}
