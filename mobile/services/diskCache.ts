import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { packJson, unpackJson } from '../utils/packedJson';

// Android's store holds 6 MB in all and cannot read back a row of about 2 MB. The budget leaves
// the rest for data that must never be evicted, which is kept under other keys.
export const BUDGET_BYTES = 4_000_000;
const ROW_CHARACTERS = 400_000;
export const MOST_ENTRIES = 300;

const PREFIX = 'cache:';
const INDEX_KEY = `${PREFIX}index`;

interface Entry {
  key: string;
  bytes: number;
  rows: number;
}

const afterEarlierJobs = pLimit(1);

/** Runs jobs in order, so that a clearing is never overtaken by an earlier write. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result | undefined> {
  // A cache that fails is only a cache that misses.
  return afterEarlierJobs(job).catch(() => undefined);
}

const rowKey = (key: string, row: number): string => `${PREFIX}${row}:${key}`;
const rowKeys = ({ key, rows }: Entry): string[] =>
  Array.from({ length: rows }, (_, row) => rowKey(key, row));

/** The most recently used first. */
async function readIndex(): Promise<Entry[]> {
  return JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? '[]');
}

/** At most the size in UTF-8. */
function byteSize(text: string): number {
  return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}

function splitIntoRows(text: string): string[] {
  const rows = [];
  for (let start = 0; start < text.length;) {
    let end = start + ROW_CHARACTERS;
    // Half of a surrogate pair would not survive storage.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

export function readFromDisk(key: string): Promise<unknown> {
  return inTurn(async () => {
    const entry = (await readIndex()).find((candidate) => candidate.key === key);
    if (!entry) return undefined;
    const rows = (await AsyncStorage.multiGet(rowKeys(entry))).map(([, row]) => row);
    return rows.includes(null) ? undefined : unpackJson(rows.join(''));
  });
}

/** Stores a value, or removes it if undefined. The least recently used entries make room. */
export function writeToDisk(key: string, value: unknown): Promise<void> {
  return inTurn(async () => {
    const text = value === undefined ? '' : packJson(value);
    const bytes = byteSize(text);
    const rows = bytes > BUDGET_BYTES ? [] : splitIntoRows(text);
    const added = rows.length > 0 ? [{ key, bytes, rows: rows.length }] : [];

    const index = await readIndex();
    let total = 0;
    const kept = [...added, ...index.filter((entry) => entry.key !== key)]
      .slice(0, MOST_ENTRIES)
      .filter((entry) => (total += entry.bytes) <= BUDGET_BYTES);

    const dropped = index.filter((entry) => !kept.includes(entry)).flatMap(rowKeys);
    if (dropped.length > 0) await AsyncStorage.multiRemove(dropped);
    await AsyncStorage.multiSet([
      [INDEX_KEY, JSON.stringify(kept)],
      ...rows.map((row, number): [string, string] => [rowKey(key, number), row]),
    ]);
  });
}

/** Makes these entries the last to be evicted. Gives the keys of those that are still stored. */
export function renewOnDisk(keys: ReadonlySet<string>): Promise<string[] | undefined> {
  return inTurn(async () => {
    const index = await readIndex();
    const used = index.filter(({ key }) => keys.has(key));
    const rest = index.filter(({ key }) => !keys.has(key));
    if (used.length > 0) await AsyncStorage.setItem(INDEX_KEY, JSON.stringify([...used, ...rest]));
    return used.map(({ key }) => key);
  });
}

export function clearDiskCache(): Promise<void> {
  return inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}
