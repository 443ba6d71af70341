// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './support/commands';

const ANDROID_LIMIT_BYTES = 7_300_000;

interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

function androidBytes(folder: string): number {
  const metadata = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const { bundle, assets }: ExportedFiles = metadata.fileMetadata.android;
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  return [...paths].reduce((sum, path) => sum + statSync(join(folder, path)).size, 0);
}

// React Native ships no bytecode compiler for Linux on Arm. Minified code is measured there.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const folder = mkdtempSync(join(tmpdir(), 'landlord-tenant-export-'));
try {
  const code = await runExpo(
    ['export', '--platform=android', '--platform=ios', `--output-dir=${folder}`, ...bytecode],
    { EXPO_UNSTABLE_HEADLESS: '1' }
  );
  if (code !== 0) throw new Error('The export failed.');
  const bytes = androidBytes(folder);
  console.log(`Android export: ${bytes} bytes. It must stay under ${ANDROID_LIMIT_BYTES}.`);
  if (bytes >= ANDROID_LIMIT_BYTES) process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true, force: true });
}
