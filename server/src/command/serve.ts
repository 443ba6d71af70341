import { startServer } from '../server';
import type { Settings } from '../settings';

export async function serve(settings: Settings): Promise<void> {
  const server = await startServer(settings);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close()));
  }
  console.log(`Listening on ${server.url}\nData folder: ${settings.dataDir}`);
}
