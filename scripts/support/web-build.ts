import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE, runExpo } from './commands';
import { isCurrent } from './freshness';

const STAMP = join(MOBILE, 'dist', '.built');

/** Exports the app for the web into mobile/dist, unless what is there is current. */
export async function ensureWebBuild(): Promise<void> {
  if (isCurrent(STAMP, [MOBILE])) return;
  console.log('Building the web app.');
  const startedAt = new Date();
  const code = await runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], {
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  if (code !== 0) process.exit(code);
  writeFileSync(STAMP, '');
  utimesSync(STAMP, startedAt, startedAt);
}
