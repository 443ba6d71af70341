import { fileURLToPath } from 'node:url';
import gracefulShutdown from 'http-graceful-shutdown';
import { startChores } from './chores';
import { openDatabase } from './database/open';
import { buildApp } from './http/app';
import { openSocketGateway } from './notifications/socket-gateway';
import { badSetting, type Settings } from './settings';

const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** A request that has stalled, such as an upload from a phone out of range, is then cut off. */
const STOPPING_GRACE_MS = 10_000;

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
  // By itself, Fastify waits for clients to hang up, which one that is out of range never does.
  const drain = gracefulShutdown(app.server, { signals: '', timeout: STOPPING_GRACE_MS });
  const close = async (): Promise<void> => {
    await Promise.all([stopChores(), app.server.listening && drain()]);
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
