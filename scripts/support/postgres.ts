import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface TemporaryPostgres {
  url: string;
  stop: () => void;
}

function findPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.sort((a, b) => Number(b) - Number(a)).map((v) => join(DEBIAN_VERSIONS, v, 'bin')),
  ].find((path) => ['initdb', 'initdb.exe'].some((name) => existsSync(join(path, name))));
  if (!folder) throw new Error('PostgreSQL was not found. Install it and put initdb on the PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a real PostgreSQL on a temporary folder, which stopping it removes. */
export async function startPostgres(): Promise<TemporaryPostgres> {
  const programs = findPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'landlord-tenant-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['--pgdata=data', ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  };

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=300`;
  call(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync'
  );
  call('pg_ctl', '--wait', '--log=postgres.log', '-o', options, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop: () => {
      call('pg_ctl', '--wait', '--mode=immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}
