import { fileURLToPath } from 'node:url';
import { startChores } from './chores';
import { openDatabase } from './database/open';
import { buildApp } from './http/app';
import { openSocketGateway } from './notifications/socket-gateway';
import { badSetting, type Settings } from './settings';

const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export interface RunningServer {
  url: string;
  /** Finishes the requests in hand, then closes the database. */
  close: () => Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const db = await openDatabase(settings);
  const clock = (): Date => new Date();
  const push = await openSocketGateway({ db, clock }, settings.databaseUrl);
  const services = { db, clock, push, dataDir: settings.dataDir };
  const { certificate, trustedProxies } = settings;
  const app = await buildApp({ ...services, certificate, trustedProxies, webAppDir: WEB_APP_DIR });
  push.attach(app.server);
  const stopChores = startChores(services);
  const close = async (): Promise<void> => {
    await stopChores();
    // An open socket would keep the HTTP server from closing.
    push.hangUp();
    await app.close();
    await push.close();
    await db.destroy();
  };
  try {
    return { url: await app.listen({ port: settings.port, host: settings.host }), close };
  } catch (error) {
    await close();
    const { code = '', syscall } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw badSetting(['EADDRINUSE', 'EACCES'].includes(code) ? 'PORT' : 'HOST', error);
  }
}
