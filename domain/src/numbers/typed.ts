import { invalid } from '../refusal';
import { asciiDigits, tidy } from '../text';
import { isCurrency } from './currencies';
import { canonical, figureProblem, type DecimalText, type FigureKind } from './decimal';

/** The separators of the device's region. */
export interface NumberMarks {
  decimal: string;
  grouping: string;
}

export type NumberRead =
  { value: DecimalText; problem?: undefined } | { value?: undefined; problem: string };

const CURRENCY_SIGN =
  /^([a-z]{0,3}[$£¥֏৳฿៛\u20a0-\u20cf]|n?rs|re|rupees?|tk|ksh|rp|rm|kr|zł|रु|रू)[.:]?$/i;
// A dot after letters ends an abbreviation, as in Rs.50. After a symbol it is a decimal point.
const NUMBER_AND_SIGNS = /^(\D*[a-zर-ू]\.|\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?[.,]?) ?(\D*)$/i;
const WELL_GROUPED = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;
const COULD_BE_THOUSANDS = /^\d{1,3}[.,]\d{3}$/;

function isSign(text: string, kind: FigureKind): boolean {
  if (text === '') return true;
  if (kind === 'reading') return false;
  if (kind === 'percent') return text === '%';
  return CURRENCY_SIGN.test(text) || isCurrency(text.toUpperCase());
}

/** Settles `12,000` and `450.125`, where one mark stands before exactly three digits. */
function readLoneMark(number: string, kind: FigureKind, marks: NumberMarks): NumberRead {
  const mark = number.charAt(number.length - 4);
  const [whole = '', rest = ''] = number.split(mark);
  const asDecimal = { value: `${whole}.${rest}` };
  if (kind === 'amount') {
    if (whole.startsWith('0')) return asDecimal;
    if (mark === ',' || mark === marks.grouping) return { value: whole + rest };
    return {
      problem: `An amount has at most 2 decimal places. For thousands, type ${whole}${rest}.`,
    };
  }
  if (mark === marks.decimal) return asDecimal;
  const choices = `${Number(whole + rest)} or ${whole}${marks.decimal}${rest}`;
  return { problem: `${number} is ambiguous. Type ${choices}.` };
}

function readSeparated(number: string): NumberRead {
  // The last dot or comma is the decimal mark, unless it repeats and so can only be grouping.
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const hasPlaces = at >= 0 && number.indexOf(number.charAt(at)) === at;
  const whole = hasPlaces ? number.slice(0, at) : number;
  const places = hasPlaces ? number.slice(at + 1) : '';
  const groupingMarks = new Set(whole.match(/\D/g));
  if (
    groupingMarks.size > 1 ||
    !WELL_GROUPED.test(whole.replace(/\D/g, '_')) ||
    /\D/.test(places)
  ) {
    return { problem: 'The separators are in the wrong places. Try digits alone, like 12000.' };
  }
  return { value: `${whole.replace(/\D/g, '')}.${places}` };
}

/** Reads a figure as people type and paste it, and refuses whatever could mean two things. */
export function readNumber(typed: string, kind: FigureKind, device: NumberMarks): NumberRead {
  // The Arabic decimal mark is never a grouping, so it is read as the device's own.
  const marks = device.decimal === '٫' ? { ...device, decimal: '.' } : device;
  const text = asciiDigits(tidy(typed))
    .replace(/٫/g, marks.decimal)
    .replace(/٬/g, ' ')
    .replace(/ ?(\/[-=]|[.,]-)$/, '');
  if (text === '') return { problem: 'Enter a number.' };
  if (/^[^\d]*[-−–(]/.test(text)) return { problem: 'This can’t be negative.' };

  const [, before = '', number, after = ''] = NUMBER_AND_SIGNS.exec(text) ?? [];
  if (number === undefined || !isSign(before.trim(), kind) || !isSign(after, kind)) {
    return { problem: 'Use digits only, with no letters or other signs.' };
  }

  const read = COULD_BE_THOUSANDS.test(number)
    ? readLoneMark(number, kind, marks)
    : readSeparated(number);
  if (read.value === undefined) return read;
  const problem = figureProblem(read.value, kind);
  return problem ? { problem } : { value: canonical(read.value, kind) };
}

/** `readNumber` for a rule, which refuses the field that holds the text. */
export function readField(
  field: string,
  typed: string,
  kind: FigureKind,
  marks: NumberMarks
): DecimalText {
  const { value, problem } = readNumber(typed, kind, marks);
  if (value === undefined) throw invalid(field, problem);
  return value;
}

/** A stored figure as a field's starting text, which `readNumber` reads back unchanged. */
export function writeNumber(value: DecimalText | null, marks: NumberMarks): string {
  return (value ?? '').replace(/\.00$/, '').replace('.', marks.decimal);
}
