import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freshStorage } from './support/harness';
import { ServerProcess } from './support/processes';

const head = (line: string, headers = {}) =>
  [
    `${line} HTTP/1.1`,
    'host: localhost',
    ...Object.entries(headers).map((header) => header.join(': ')),
    '\r\n',
  ].join('\r\n');

/** A client that says so much, waits for the given reply, and never hangs up. */
async function hold({ url }: ServerProcess, opening: string, reply: string) {
  const { hostname: host, port } = new URL(url);
  const socket = connect({ host, port: Number(port), allowHalfOpen: true });
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  let heard = '';
  socket.on('data', (text) => (heard += text)).on('error', () => {});
  const say = async (text: string, expected: string) => {
    socket.write(text);
    await vi.waitFor(() => expect(heard).toContain(expected), 20_000);
  };
  await say(opening, reply);
  return { say, isClosed: () => socket.readableEnded || socket.destroyed };
}

async function beginPost(server: ServerProcess, { token }, body: string) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-length': body.length,
    expect: '100-continue',
  };
  return hold(server, head('POST /properties', headers), '100 Continue');
}

function connectionsWithNoRequestInHand(server: ServerProcess) {
  const upgrade = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  return Promise.all([
    hold(server, '', ''),
    hold(server, head('GET /health'), '200 OK'),
    hold(server, head('POST /files', { 'content-length': 5000 }), '401 Unauthorized'),
    hold(server, head('GET /socket.io/?EIO=4&transport=websocket', upgrade), '101 Switching'),
  ]);
}

// Windows has no signal that a process can answer.
test.skipIf(process.platform === 'win32')(
  'a stopping server drops idle connections, finishes a request in hand and gives up a stalled one',
  async () => {
    const server = await new ServerProcess(await freshStorage()).start();
    const owner = await server.signUp();
    const body = JSON.stringify({ name: 'Lake View' });
    const idle = await connectionsWithNoRequestInHand(server);
    const inHand = await beginPost(server, owner, body);
    await beginPost(server, owner, body);

    const exitCode = server.stop();
    await vi.waitUntil(() => idle.every(({ isClosed }) => isClosed()), 20_000);
    await inHand.say(body, '201 Created');
    expect(await exitCode).toBe(0);

    await server.start();
    expect((await owner.ok.get('/properties')).items).toMatchObject([{ name: 'Lake View' }]);
  }
);
