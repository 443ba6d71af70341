import { fileURLToPath } from 'node:url';
import { openDatabase } from './database/open';
import { buildApp } from './http/app';
import type { Settings } from './settings';

const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export interface RunningServer {
  url: string;
  /** Finishes the requests in hand, then closes the database. */
  close: () => Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const db = await openDatabase(settings);
  const app = await buildApp({
    db,
    clock: () => new Date(),
    dataDir: settings.dataDir,
    webAppDir: WEB_APP_DIR,
  });
  const close = async (): Promise<void> => {
    await app.close();
    await db.destroy();
  };
  try {
    return { url: await app.listen({ port: settings.port, host: settings.host }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
