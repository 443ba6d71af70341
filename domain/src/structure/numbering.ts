import { ANY_DIGIT, asciiDigits, digitsLike, identityKey } from '../text';
import { numberOfLetters } from './labels';

/** How a floor opens its units' labels: 2 in 201, G in G01, B1 in B101. */
export function floorCode(level: number | null): string {
  if (level === null) return '';
  if (level === 0) return 'G';
  return level < 0 ? `B${-level}` : String(level);
}

/** Finds a floor's code in a label, as (before, counter): "Flat 2A", "201", "2-03". */
export function codedLabelPattern(code: string): RegExp {
  const boundary = /^\d/.test(code) ? '\\D' : '[ ./-]';
  return new RegExp(`^(|.*${boundary})${code}([-/]?(?:\\d{2}|[A-Za-z]|[A-C][A-Z])|[-/]\\d)$`);
}

/** The highest counter of one kind among labels that carry the floor's code, or 0. */
export function highestCoded(
  labels: readonly string[],
  code: string,
  kind: 'numbered' | 'lettered'
): number {
  const pattern = codedLabelPattern(code);
  return labels.reduce((highest, label) => {
    const counter = pattern.exec(label)?.[2]?.replace(/[-/]/, '');
    if (!counter || /\d/.test(counter) !== (kind === 'numbered')) return highest;
    return Math.max(highest, kind === 'numbered' ? Number(counter) : numberOfLetters(counter));
  }, 0);
}

/** A label that ends in a running number. The digits keep their script and leading zeros. */
export interface RunningLabel {
  stem: string;
  digits: string;
}

const RUNNING = new RegExp(`^(.*?)(${ANY_DIGIT}{1,9})$`);

export function splitRunning(label: string): RunningLabel | null {
  const [, stem = '', digits] = RUNNING.exec(label) ?? [];
  return digits ? { stem, digits } : null;
}

function valueOfDigits(digits: string): number {
  return Number(asciiDigits(digits));
}

/** The digits `steps` further on, in the same script and at least as wide. */
export function advanceDigits(digits: string, steps: number): string {
  return digitsLike(String(valueOfDigits(digits) + steps).padStart(digits.length, '0'), digits);
}

/** The highest running number after each stem, by the stem's identity key. */
export type RunningNumbers = Map<string, string>;

export function noteRunning(highest: RunningNumbers, label: string): void {
  const running = splitRunning(label);
  if (!running) return;
  const stem = identityKey(running.stem);
  const known = highest.get(stem);
  if (!known || valueOfDigits(known) < valueOfDigits(running.digits)) {
    highest.set(stem, running.digits);
  }
}

export function runningNumbers(labels: readonly string[]): RunningNumbers {
  const highest: RunningNumbers = new Map();
  for (const label of labels) noteRunning(highest, label);
  return highest;
}

export function nextRunning(highest: RunningNumbers, stem: string): string {
  return advanceDigits(highest.get(identityKey(stem)) ?? '0', 1);
}
