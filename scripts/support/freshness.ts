import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './commands';

const SHARED_SOURCES = ['domain', 'package.json', 'package-lock.json'].map((name) =>
  join(ROOT, name)
);
const NOT_SOURCE = /^(\..*|node_modules|dist|test|android|ios)$/;

function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const entries = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...entries.map((name) => lastChange(join(path, name))));
}

/** Date an output from the start of its build, so that a file saved meanwhile counts as newer. */
export function isCurrent(output: string, ownSources: string[]): boolean {
  return lastChange(output) > Math.max(...[...ownSources, ...SHARED_SOURCES].map(lastChange));
}
