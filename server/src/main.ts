import { startServer } from './server';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(settings);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close()));
  }
  console.log(`Listening on ${server.url}\nData folder: ${settings.dataDir}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const advice = error.code === 'EADDRINUSE' ? '\nSet PORT to a free port.' : '';
  console.error(`The server could not start. ${error.message || error.code}${advice}`);
  process.exitCode = 1;
});
