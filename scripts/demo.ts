import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { EXAMPLE_ACCOUNT, seedExampleAccount } from './support/example-account';
import { ensureWebBuild } from './support/web-build';

await ensureWebBuild();
const dataDir = await mkdtemp(join(tmpdir(), 'landlord-tenant-demo-'));
try {
  const server = await startServer({
    ...readSettings(process.env),
    dataDir,
    databaseUrl: undefined,
  });
  try {
    await seedExampleAccount(server.url);
    console.log(`Listening on ${server.url}`);
    console.log(
      `Sign in as ${EXAMPLE_ACCOUNT.email} with the password ${EXAMPLE_ACCOUNT.password}`
    );
    console.log('What you enter is thrown away when the demo stops.');
    await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  } finally {
    await server.close();
  }
} finally {
  await rm(dataDir, { recursive: true });
}
