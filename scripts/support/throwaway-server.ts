import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { ensureWebBuild } from './web-build';

/** Serves the API and the web app on data that is removed once `work` is done. */
export async function withThrowawayServer(
  env: NodeJS.ProcessEnv,
  work: (url: string) => Promise<void>
): Promise<void> {
  await ensureWebBuild();
  const dataDir = await mkdtemp(join(tmpdir(), 'landlord-tenant-'));
  try {
    const server = await startServer({ ...readSettings(env), dataDir, databaseUrl: undefined });
    await work(server.url).finally(() => server.close());
  } finally {
    await rm(dataDir, { recursive: true });
  }
}
