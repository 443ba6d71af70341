import { asciiDigits, identityKey, naturalKey, ordinal, sortByKey } from '../text';

// prettier-ignore
const NUMBER_WORDS = [
  'zero|zeroth', 'one|first', 'two|second', 'three|third', 'four|fourth', 'five|fifth', 'six|sixth',
  'seven|seventh', 'eight|eighth', 'nine|ninth', 'ten|tenth', 'eleven|eleventh', 'twelve|twelfth',
  'thirteen|thirteenth', 'fourteen|fourteenth', 'fifteen|fifteenth', 'sixteen|sixteenth',
  'seventeen|seventeenth', 'eighteen|eighteenth', 'nineteen|nineteenth', 'twenty|twentieth',
];
const NUMBER_OF_WORD = new Map(
  NUMBER_WORDS.flatMap((words, number) => words.split('|').map((word) => [word, number] as const))
);

const HIGHEST_NUMBERED = 9999;
const UNRECOGNISED = HIGHEST_NUMBERED + 1;

/** Heights of the floors that have a name and no number. Ground is 0 and the first floor 1. */
const NAMED_HEIGHTS: [RegExp, number][] = [
  [/^(lgf?|lowerground|semibasement)$/, -0.5],
  [/^(gf?|gnd|ground)$/, 0],
  [/^(ugf?|upperground)$/, 0.25],
  [/^(mezz|mezzanine)$/, 0.5],
  [/^upperbasement$/, -1],
  [/^lowerbasement$/, -2],
  [/^(roof|rooftop|terrace|roofterrace|rooftopterrace)$/, UNRECOGNISED + 1],
];

/**
 * A label with its filler words gone and its numbers in digits: "Second floor" is "2". Only a
 * hyphen that stands free before a digit, as in "Level -2", is kept as a minus.
 */
function essenceOf(label: string): string {
  return asciiDigits(label)
    .toLowerCase()
    .replace(/\b-|-(?!\d)/g, ' ')
    .replace(/[a-z]+/g, (word) => String(NUMBER_OF_WORD.get(word) ?? word))
    .replace(/\b20 (\d)\b/, '2$1')
    .replace(/(\d) ?(st|nd|rd|th)/, '$1')
    .replace(/floor|storey|story|level|\b(flr?|lvl|the|no)\b|[\s.#/:]/g, '');
}

function heightOf(label: string): number {
  const essence = essenceOf(label);
  const numbered = /^[fl]?(-?\d{1,4})f?$/.exec(essence);
  if (numbered) return Number(numbered[1]);
  const basement = /^(?:b(\d{1,2})|(\d{0,2})(?:basement|cellar)(\d{0,2}))$/.exec(essence);
  if (basement) return -Number(basement[1] || basement[2] || basement[3] || 1);
  return NAMED_HEIGHTS.find(([names]) => names.test(essence))?.[1] ?? UNRECOGNISED;
}

/** The storey that a label names: -1 for the first basement, 0 for ground. Null for "Annex". */
export function floorLevel(label: string): number | null {
  const height = heightOf(label);
  return Number.isInteger(height) && height <= HIGHEST_NUMBERED ? height : null;
}

/** What a new floor at a level is called. */
export function floorName(level: number): string {
  if (level < 0) return level === -1 ? 'Basement' : `Basement ${-level}`;
  return level === 0 ? 'Ground' : `${ordinal(level)} floor`;
}

/** A floor's label as it is shown: a bare "2" would run into the numbers around it. */
export function floorTitle(label: string): string {
  return /^-?\d+$/.test(label) ? `Floor ${label}` : label;
}

/** Equal for labels of one floor, and empty for no floor. */
export function floorKey(label: string | null | undefined): string {
  return label ? identityKey(label) : '';
}

/** Each floor's first spelling, by its key. */
export function floorSpellings(labels: Iterable<string | null | undefined>): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const label of new Set(labels)) {
    if (label && !spellings.has(floorKey(label))) spellings.set(floorKey(label), label);
  }
  return spellings;
}

/**
 * The distinct floors among the labels, bottom to top. Those in the landlord's own order keep it,
 * and each of the rest goes above the last floor that would be below it by default.
 */
export function orderFloors(
  labels: Iterable<string | null | undefined>,
  ownOrder: readonly string[] = []
): string[] {
  const spellings = floorSpellings(labels);
  const placedKeys = new Set(ownOrder.map(floorKey));
  const withHeight = (label: string): { label: string; height: number } => ({
    label,
    height: heightOf(label),
  });
  const floors = [...placedKeys].flatMap((key) => spellings.get(key) ?? []).map(withHeight);
  // A name in another language counts as level with the floor that the landlord put it on.
  floors.forEach((floor, index) => {
    if (floor.height === UNRECOGNISED) floor.height = floors[index - 1]?.height ?? 0;
  });
  const rest = [...spellings].filter(([key]) => !placedKeys.has(key)).map(([, label]) => label);
  for (const floor of sortByKey(rest, naturalKey).map(withHeight)) {
    const above = floors.map(({ height }) => height <= floor.height).lastIndexOf(true) + 1;
    floors.splice(above, 0, floor);
  }
  return floors.map(({ label }) => label);
}
