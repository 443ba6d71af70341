import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { ensureServerBundle, SERVER_BUNDLE } from '../../../scripts/support/server-bundle';
import { Api, fetchAnswer, type Call } from './api';

await ensureServerBundle();

interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

function spawnCommand({ dataDir, databaseUrl }: Storage, args: string[], settings = {}) {
  const child = spawn(process.execPath, [SERVER_BUNDLE, ...args], {
    env: { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...settings },
  });
  const running = { child, output: '', exit: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (running.output += text));
  }
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await running.exit;
  });
  return running;
}

/** Runs the `landlord-tenant` command to its end. */
export async function command(
  storage: Storage,
  args: string[],
  { input = '', settings = {} } = {}
) {
  const running = spawnCommand(storage, args, settings);
  running.child.stdin.end(input);
  const [status] = await running.exit;
  return { status, output: running.output };
}

/** The bundled server as its own process, on the real clock. It ends with the test. */
export class ServerProcess extends Api {
  url: string;
  private running: ReturnType<typeof spawnCommand>;

  constructor(
    readonly storage: Storage,
    private settings = {}
  ) {
    super();
  }

  get output() {
    return this.running.output;
  }

  get pid() {
    return this.running.child.pid;
  }

  /** Clients made earlier carry on after a new start. */
  async start() {
    this.running = spawnCommand(this.storage, [], this.settings);
    this.url = await new Promise((resolve, reject) => {
      this.running.child.stdout.on('data', () => {
        const url = /Listening on (\S+)/.exec(this.output)?.[1];
        if (url) resolve(url);
      });
      this.running.exit.then(() => reject(new Error(this.output)));
    });
    return this;
  }

  /** Gives the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.running.child.kill(signal);
    return (await this.running.exit)[0];
  }

  protected deliver(call: Call) {
    return fetchAnswer(this.url, call);
  }
}
