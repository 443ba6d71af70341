import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'mobile');

/** Runs a program on this terminal and gives its exit code. */
export async function run(program: string, args: string[], options: SpawnOptions): Promise<number> {
  const [code] = await once(spawn(program, args, { stdio: 'inherit', ...options }), 'exit');
  return code ?? 1;
}

/** Starts a package's command through Node itself, which needs no shell on any platform. */
export function runTool(
  name: string,
  args: string[],
  { cwd = ROOT, env = {} }: { cwd?: string; env?: NodeJS.ProcessEnv } = {}
): Promise<number> {
  const require = createRequire(join(cwd, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const entry = join(dirname(manifest), require(manifest).bin[name]);
  return run(process.execPath, [entry, ...args], { cwd, env: { ...process.env, ...env } });
}

/** Offline, Expo neither looks for an account nor checks versions, and it reports nothing. */
export const runExpo = (args: string[], env: NodeJS.ProcessEnv = {}): Promise<number> =>
  runTool('expo', args, {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
