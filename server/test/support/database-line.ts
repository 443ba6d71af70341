import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A line to the database that can fail and be mended. It ends with the test. */
export async function lineTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let isSilent = false;
  let lastWords: string | undefined;
  const overhear = (sent: Buffer) => {
    if (!lastWords || !sent.includes(lastWords)) return;
    isSilent = true;
    for (const socket of sockets) socket.unpipe();
  };
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    if (!isSilent) near.pipe(far).pipe(near).on('data', overhear);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
  });
  const listen = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  const line = {
    databaseUrl: url.href,
    /** Both ends are told, as when the database stops. */
    async cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    /** Neither end is ever told, as when a cable is pulled. */
    fallSilentAt(statement: string) {
      lastWords = statement;
    },
    /** Only new connections get through. */
    async mend() {
      isSilent = false;
      lastWords = undefined;
      if (!relay.listening) await listen(Number(url.port));
    },
  };
  onTestFinished(line.cut);
  return line;
}
