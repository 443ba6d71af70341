import { readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE, ROOT, runExpo } from './commands';

const SOURCES = [MOBILE, join(ROOT, 'domain'), join(ROOT, 'package-lock.json')];
const NOT_SOURCE = /^(\..*|node_modules|dist|test|android|ios)$/;
const STAMP = join(MOBILE, 'dist', '.built');

function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const entries = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...entries.map((name) => lastChange(join(path, name))));
}

/** Exports the app for the web into mobile/dist, unless what is there is current. */
export async function ensureWebBuild(): Promise<void> {
  if (lastChange(STAMP) > Math.max(...SOURCES.map(lastChange))) return;
  console.log('Building the web app.');
  const startedAt = new Date();
  const code = await runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], {
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  if (code !== 0) process.exit(code);
  // Dated from the start, so that a file saved during the build counts as newer.
  writeFileSync(STAMP, '');
  utimesSync(STAMP, startedAt, startedAt);
}
