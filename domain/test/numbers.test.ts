import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  canonical,
  figureField,
  CURRENCIES,
  formatMoney,
  formatMoneyBriefly,
  isCurrency,
  readNumber,
  writeNumber,
} from '../src';

const POINT = { decimal: '.', grouping: ',' };
const COMMA = { decimal: ',', grouping: '.' };
const FRENCH = { decimal: ',', grouping: '\u202f' };
const ARABIC = { decimal: '٫', grouping: '٬' };
const DEVICES = [POINT, COMMA, FRENCH, ARABIC];
const KINDS = ['amount', 'rate', 'reading', 'percent'];

describe('typed amounts, on any device', () => {
  test.each([
    ...['12000', '12,000', '12 000', '₹12,000', 'Rs. 12,000/-', '१२०००'],
    ...['Rs.12000', 'rs 12000', 'NPR 12,000', '12000 inr', 'रु. १२,०००', '12\u00a0000 €', "12'000"],
    ...[' 12000 ', '12000.', '12000.0', 'US$12,000.00', '١٢٠٠٠', '12000,-', '012000'],
  ])('%s is 12000.00', (typed) => {
    for (const marks of DEVICES) expect(readNumber(typed, 'amount', marks).value).toBe('12000.00');
  });

  test.each([
    ['1,25,000', '125000.00'],
    ['8,50', '8.50'],
    ['١٢٬٠٠٠٫٥', '12000.50'],
    ['12.000,50', '12000.50'],
    ['12,000.50', '12000.50'],
    ['1.250.000', '1250000.00'],
    ['.5', '0.50'],
    ['$.50', '0.50'],
    ['Rs.50', '50.00'],
    ['0', '0.00'],
    ['999,999,999,999.99', '999999999999.99'],
  ])('%s is %s', (typed, value) => {
    for (const marks of DEVICES) expect(readNumber(typed, 'amount', marks)).toEqual({ value });
  });

  test.each([
    ['-5', /negative/],
    ['₹ −5', /negative/],
    ['(5)', /negative/],
    ['1e3', /digits only/],
    ['abc', /digits only/],
    ['12k', /digits only/],
    ['12 lakh', /digits only/],
    ['12,0,0', /separators/],
    ['12 00', /separators/],
    ['1,000 000', /separators/],
    ['0,342', /2 decimal places/],
    ['12.3456', /2 decimal places/],
    ['1000000000000', /too large/],
    ['  ', /Enter a number/],
  ])('%s is refused, naming the cause', (typed, cause) => {
    for (const marks of DEVICES) expect(readNumber(typed, 'amount', marks).problem).toMatch(cause);
  });
});

test('12.000 is twelve thousand only where the device groups with a dot', () => {
  expect(readNumber('12.000', 'amount', COMMA).value).toBe('12000.00');
  expect(readNumber('12.000', 'amount', POINT).problem).toMatch(/2 decimal places.*12000/);
  expect(readNumber('12.000', 'amount', FRENCH).value).toBeUndefined();
});

test.each(['rate', 'reading'])('three places of a %s need the device’s decimal mark', (kind) => {
  expect(readNumber('0,342', kind, COMMA).value).toBe('0.342');
  expect(readNumber('450.125', kind, POINT).value).toBe('450.125');
  expect(readNumber('0,342', kind, POINT).problem).toMatch(/ambiguous/);
  expect(readNumber('450.125', kind, COMMA).problem).toMatch(/ambiguous/);
});

test('a rate has four places, a reading three, and more are refused', () => {
  expect(readNumber('0.3424', 'rate', POINT).value).toBe('0.3424');
  expect(readNumber('0.34245', 'rate', POINT).problem).toMatch(/4 decimal places/);
  expect(readNumber('450.1255', 'reading', POINT).problem).toMatch(/3 decimal places/);
  expect(readNumber('7,5 %', 'percent', POINT).value).toBe('7.5');
});

const amounts = fc
  .bigInt(0n, 99_999_999_999_999n)
  .map((cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`);

test('what is shown or put in a field reads back unchanged', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(...DEVICES), fc.nat(999), (amount, marks, places) => {
      for (const currency of ['INR', 'NPR', 'USD', 'EUR', 'KES']) {
        expect(readNumber(formatMoney(amount, currency), 'amount', marks).value).toBe(amount);
      }
      expect(readNumber(writeNumber(amount, marks), 'amount', marks).value).toBe(amount);
      const reading = canonical(`${places}.${places}`, 'reading');
      expect(readNumber(writeNumber(reading, marks), 'reading', marks).value).toBe(reading);
    })
  );
});

test('any text gives a cause, or a valid figure made of exactly the digits typed', () => {
  const pieces = fc.constantFrom(..."0012359.,, '-/₹e%", 'Rs.', '000', '\u00a0');
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' })),
      fc.constantFrom(...KINDS),
      fc.constantFrom(...DEVICES),
      (typed, kind, marks) => {
        const { value, problem } = readNumber(typed, kind, marks);
        if (value === undefined) return void expect(problem).toMatch(/\.$/);
        expect(figureField(kind).parse(value)).toBe(value);
        expect(significant(value)).toBe(significant(typed));
      }
    ),
    { numRuns: 20_000 }
  );
});

test('the API takes plain decimals in strings only', () => {
  expect(figureField('amount').parse('12000')).toBe('12000.00');
  for (const bad of [12000, '12,000', '-1', '1.234', '1e3', '']) {
    expect(figureField('amount').safeParse(bad).success).toBe(false);
  }
});

test('money is grouped as its users group it', () => {
  expect(formatMoney('125000.00', 'INR')).toBe('₹1,25,000.00');
  expect(formatMoney('999999999999.99', 'USD')).toBe('$999,999,999,999.99');
  expect(formatMoneyBriefly('12000.00', 'NPR')).toBe('Rs\u00a012,000');
  expect(formatMoneyBriefly('0.3424', 'EUR')).toBe('€0.3424');
});

test('currencies are found by code, name or country', () => {
  expect(CURRENCIES.find(({ countries }) => countries.includes('Nepal'))?.code).toBe('NPR');
  expect(['XOF', 'XAU', 'ABC'].map(isCurrency)).toEqual([true, false, false]);
});
