import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Answer, Call } from './api';
import type { TestServer } from './harness';

const PROGRAM = fileURLToPath(new URL('twin-main.ts', import.meta.url));

/** A form can't be sent between processes, but its bytes can. */
async function flatten(call: Call): Promise<Call> {
  if (!(call.payload instanceof FormData)) return call;
  const encoded = new Response(call.payload);
  const headers = { ...Object.fromEntries(encoded.headers), ...call.headers };
  return { ...call, headers, payload: Buffer.from(await encoded.arrayBuffer()) };
}

/** A second process on a test server's storage. It follows that server's clock and shares its pushes. */
export async function startTwin(server: TestServer) {
  const { dataDir, databaseUrl = '' } = server.storage;
  const child = fork(PROGRAM, [dataDir, databaseUrl], {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const exit = once(child, 'exit');
  await once(child, 'message');

  const waiting: ((answer: Answer) => void)[] = [];
  child.on('message', ({ id, answer, push }: { id: number; answer: Answer; push? }) => {
    if (!push) return waiting[id](answer);
    server.push.send(...(push as Parameters<typeof server.push.send>)).catch(() => {});
  });
  return {
    async deliver(call: Call) {
      const message = { call: await flatten(call), now: server.now };
      return new Promise<Answer>((resolve) => {
        child.send({ ...message, id: waiting.push(resolve) - 1 });
      });
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
