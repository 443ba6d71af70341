import { readFileSync, renameSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from './commands';
import { isCurrent } from './freshness';

/** The `landlord-tenant` command. It is as deep in the tree as its source, so their paths agree. */
export const SERVER_BUNDLE = join(ROOT, manifest.bin['landlord-tenant']);

const SOURCE = join(ROOT, 'server', 'src');

/** The libraries written as CommonJS expect a `require`. */
const REQUIRE = `const require = (await import('node:module')).createRequire(import.meta.url);`;

/** V8 keeps the source in memory, at twice the size if one character is beyond Latin-1. */
const inAscii = (code: string): string =>
  code.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** Bundles the server with all but its native modules, unless the bundle is current. */
export async function ensureServerBundle(): Promise<void> {
  if (isCurrent(SERVER_BUNDLE, [SOURCE, fileURLToPath(import.meta.url)])) return;
  const startedAt = new Date();
  const draft = `${SERVER_BUNDLE}.${process.pid}`;
  await build({
    absWorkingDir: ROOT,
    entryPoints: [join(SOURCE, 'main.ts')],
    outfile: draft,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    banner: { js: REQUIRE },
    // Names stay as they are, for the sake of stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
  });
  // esbuild escapes strings, but not patterns or comments.
  writeFileSync(draft, inAscii(readFileSync(draft, 'utf8')));
  utimesSync(draft, startedAt, startedAt);
  // A server that starts meanwhile never reads half a file.
  renameSync(draft, SERVER_BUNDLE);
}
