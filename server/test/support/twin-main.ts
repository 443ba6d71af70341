import { join } from 'node:path';
import { openDatabase } from '../../src/database/open';
import { buildApp } from '../../src/http/app';
import type { Call } from './api';

const [dataDir, databaseUrl] = process.argv.slice(2);
let present = new Date();

const app = await buildApp({
  db: await openDatabase({ dataDir, databaseUrl }),
  clock: () => present,
  push: { send: async (...push) => void process.send({ push }), dropEnded: async () => {} },
  dataDir,
  webAppDir: join(dataDir, 'web'),
});

process.on('message', async ({ id, call, now }: { id: number; call: Call; now: Date }) => {
  present = now;
  const { statusCode, headers, rawPayload } = await app.inject(call);
  process.send({ id, answer: { statusCode, headers, rawPayload } });
});
process.on('disconnect', () => process.exit());
process.send('ready');
