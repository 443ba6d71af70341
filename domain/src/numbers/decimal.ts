import { Decimal } from 'decimal.js';

/** An exact decimal in plain notation, such as `12000.00`. Money is never a JavaScript number. */
export type DecimalText = string;

/** Forty digits hold the product of any two figures without rounding. */
export const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

const WHOLE_DIGITS = 12;

/** How many decimal places each kind of figure is written with, at least and at most. */
const PLACES = {
  amount: { least: 2, most: 2 },
  rate: { least: 2, most: 4 },
  reading: { least: 0, most: 3 },
  percent: { least: 0, most: 2 },
} as const;

export type FigureKind = keyof typeof PLACES;

/** Why a plain decimal is no figure of this kind, or null if it is one. */
export function figureProblem(value: DecimalText, kind: FigureKind): string | null {
  const [whole = '', fraction = ''] = value.split('.');
  if (fraction.length > PLACES[kind].most)
    return `Use at most ${PLACES[kind].most} decimal places.`;
  if (whole.replace(/^0+/, '').length > WHOLE_DIGITS) {
    return `That is too large: use at most ${WHOLE_DIGITS} digits before the decimal point.`;
  }
  return null;
}

/** The one spelling in which a figure is stored and sent. */
export function canonical(value: DecimalText, kind: FigureKind): DecimalText {
  const [whole = '', fraction = ''] = value.split('.');
  const places = fraction.replace(/0+$/, '').padEnd(PLACES[kind].least, '0');
  return (whole.replace(/^0+/, '') || '0') + (places && `.${places}`);
}

/** Rounds half-up to an amount's two places. */
export function toAmount(value: Decimal.Value): DecimalText {
  return new Exact(value).toFixed(2);
}

export function sumAmounts(amounts: readonly DecimalText[]): DecimalText {
  return toAmount(Exact.sum(0, ...amounts));
}
