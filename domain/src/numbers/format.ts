import { currencySymbol } from './currencies';
import type { DecimalText } from './decimal';

const COUNTED_IN_LAKHS = new Set(['INR', 'NPR', 'BDT', 'BTN']);
const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;

/** "12,000.50". Works on the digits, since `Intl` would pass them through a double. */
export function formatFigure(value: DecimalText, currency = ''): string {
  return value.replace(/\d+/, (whole) =>
    whole.replace(COUNTED_IN_LAKHS.has(currency) ? LAKHS : THOUSANDS, ',')
  );
}

/** "₹1,25,000.00", "KSh 800.00". */
export function formatMoney(value: DecimalText, currency: string): string {
  const symbol = currencySymbol(currency);
  return `${symbol}${/[a-z.]$/i.test(symbol) ? '\u00a0' : ''}${formatFigure(value, currency)}`;
}

/** As `formatMoney`, without the places of a whole amount: "₹12,000". */
export function formatMoneyBriefly(value: DecimalText, currency: string): string {
  return formatMoney(value.replace(/\.00$/, ''), currency);
}
