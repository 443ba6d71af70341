// prettier-ignore
const SCRIPT_ZEROS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0xff10,
];

/** A character class that matches a digit of any script. */
export const ANY_DIGIT = `[${SCRIPT_ZEROS.map(
  (zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`
).join('')}]`;

const DIGITS = new RegExp(ANY_DIGIT, 'g');

function zeroOf(digit: string): number {
  const code = digit.charCodeAt(0);
  return SCRIPT_ZEROS.find((zero) => code >= zero && code <= zero + 9) ?? 0x30;
}

/** Rewrites every digit in the script of `model`, itself a digit. */
export function digitsLike(text: string, model: string): string {
  const zero = zeroOf(model);
  return text.replace(DIGITS, (digit) =>
    String.fromCharCode(zero + digit.charCodeAt(0) - zeroOf(digit))
  );
}

const isAscii = (text: string): boolean => /^[ -~]*$/.test(text);

export function asciiDigits(text: string): string {
  return isAscii(text) ? text : digitsLike(text, '0');
}

/** One line as it is stored: composed, trimmed and single-spaced. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

// Going through upper case also folds ß with ss and ς with σ.
const foldCase = (text: string): string => text.toUpperCase().toLowerCase().replace(/ς/g, 'σ');

/** Equal for labels that differ only in case or spacing. */
export function identityKey(text: string): string {
  return foldCase(tidy(text)).replace(/ /g, '');
}

function foldAccents(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  // Only the Latin, Greek and Cyrillic accents go: Indic vowel signs are part of the spelling.
  return asciiDigits(foldCase(text))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ø/g, 'o')
    .replace(/ł/g, 'l')
    .replace(/đ/g, 'd');
}

/** What a search looks in: the fields without case, accents or spaces, one to a line. */
export function searchText(...fields: (string | null | undefined)[]): string {
  return fields.map((field) => foldAccents(field ?? '').replace(/\s/g, '')).join('\n');
}

export function searchWords(query: string): string[] {
  return foldAccents(query).split(/\s+/).filter(Boolean);
}

export function hasEveryWord(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}

/** Keys compare with `<` so that Room 2 comes before Room 10, the same on every device. */
export function naturalKey(text: string): string {
  return foldAccents(text)
    .replace(
      /0*(\d+)/g,
      (_, digits: string) => `${String(digits.length).padStart(2, '0')}${digits}`
    )
    .replace(/\s/g, '');
}

export function sortByKey<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}

/** "1 unit", "3 units". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1st", "12th", "22nd". */
export function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}
