import { TEXT_LIMITS } from '../limits';
import type { Unit } from '../schemas/units';
import { ANY_DIGIT, asciiDigits, digitsLike, identityKey, ordinal } from '../text';
import { floorKey, floorTitle } from './floors';

/** The label, floor and whole that together must be unique in a property. */
export type Place = Pick<Unit, 'label' | 'floor_label' | 'parent_unit_id'>;

export function placeKey({ label, floor_label, parent_unit_id }: Place): string {
  return `${floorKey(floor_label)}\n${parent_unit_id ?? ''}\n${identityKey(label)}`;
}

/** A to Z, then AA, AB and on, counting from 1. */
export function lettersOf(number: number): string {
  if (number < 1) return '';
  return lettersOf(Math.floor((number - 1) / 26)) + String.fromCharCode(65 + ((number - 1) % 26));
}

export function numberOfLetters(letters: string): number {
  return [...letters.toUpperCase()].reduce((sum, it) => sum * 26 + it.charCodeAt(0) - 64, 0);
}

function nextLetters(letters: string): string {
  const next = lettersOf(numberOfLetters(letters) + 1);
  return letters === letters.toLowerCase() ? next.toLowerCase() : next;
}

function nextDigits(digits: string): string {
  const next = String(BigInt(asciiDigits(digits)) + 1n).padStart(digits.length, '0');
  return digitsLike(next, digits);
}

/** Each pattern takes a label apart as (before, counter, after). The first that fits is used. */
const COUNTERS: [RegExp, (counter: string) => string][] = [
  [new RegExp(`^(|.*(?:${ANY_DIGIT}|[ ./-]))([A-Za-z])()$`), nextLetters],
  [/^(.*\d)([A-C][A-Z])()$/, nextLetters],
  [
    new RegExp(`^(|.*(?:${ANY_DIGIT}|[ ./-]))([क-ध])()$`),
    (letter) => String.fromCharCode(letter.charCodeAt(0) + 1),
  ],
  [/^(\D*)(\d{1,4}(?:st|nd|rd|th))\b(\D*)$/i, (nth) => ordinal(parseInt(nth, 10) + 1)],
  [new RegExp(`^(.*?)(${ANY_DIGIT}+)(?!.*${ANY_DIGIT})(.*)$`), nextDigits],
];

/** Shortens the stem where needed, so that the counter survives the length limit. */
function fit(stem: string, ending: string): string {
  const room = Math.max(0, TEXT_LIMITS.label - ending.length);
  return stem.slice(0, room).replace(/[\ud800-\udbff]$/, '') + ending;
}

/** Flat 2A → Flat 2B, Room 9 → Room 10, Shop → Shop 2. */
export function nextLabel(label: string): string {
  for (const [pattern, advance] of COUNTERS) {
    const [, before = '', counter, after = ''] = pattern.exec(label) ?? [];
    if (counter) return fit(before, advance(counter) + after);
  }
  return fit(label, ' 2');
}

/** The place's own label if none of the taken keys has it, else the next one that is free. */
export function freeLabelAmong(takenKeys: ReadonlySet<string>, place: Place): string {
  let label = fit(place.label, '');
  while (takenKeys.has(placeKey({ ...place, label }))) label = nextLabel(label);
  return label;
}

export function freeLabel(units: readonly Place[], place: Place): string {
  return freeLabelAmong(new Set(units.map(placeKey)), place);
}

/** A unit as it is named outside its list: "Room 1, Flat 2C, 2nd floor". */
export function unitName(
  unit: Pick<Unit, 'label' | 'floor_label'>,
  wholeLabel?: string | null
): string {
  const floor = floorKey(unit.floor_label);
  const repeatsFloor = [unit.label, wholeLabel].some((label) => floorKey(label) === floor);
  const floorPart = !repeatsFloor && floorTitle(unit.floor_label ?? '');
  return [unit.label, wholeLabel, floorPart].filter(Boolean).join(', ');
}
