import * as z from 'zod';
import { FIRST_DAY, LAST_DAY } from '../calendar';
import { TEXT_LIMITS } from '../limits';
import { isCurrency } from '../numbers/currencies';
import { canonical, figureProblem, type FigureKind } from '../numbers/decimal';
import { readNumber, type NumberMarks } from '../numbers/typed';
import { asciiDigits, tidy } from '../text';

/** Text that may be left out, and is stored as null when it is blank. */
type OptionalText = z.ZodOptional<z.ZodType<string | null, string | null>>;

// Control characters and halves of surrogate pairs don't survive a database or a PDF.
const UNSTORABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u;

function storable(text: z.ZodString, most: number): z.ZodString {
  return text
    .max(most, `Use at most ${most} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the hidden control characters.');
}

function blankAsNull(text: z.ZodString): OptionalText {
  return text
    .nullable()
    .transform((value) => value || null)
    .optional();
}

const line = (most: number, error = 'Use text.'): z.ZodString =>
  storable(z.string({ error }).overwrite(tidy), most);

export function requiredLine(most: number, ifMissing: string): z.ZodString {
  return line(most, ifMissing).min(1, ifMissing);
}

export function optionalLine(most: number): OptionalText {
  return blankAsNull(line(most));
}

/** Keeps its line breaks. */
export function optionalParagraph(most: number): OptionalText {
  return blankAsNull(storable(z.string({ error: 'Use text.' }).trim(), most));
}

const EMAIL_ADVICE = 'Enter an email address, like name@example.com.';
const isEmail = (text: string): boolean =>
  text.length <= TEXT_LIMITS.email && z.regexes.unicodeEmail.test(text) && /@.+\.[^.]+$/.test(text);

export const emailField = line(TEXT_LIMITS.email, EMAIL_ADVICE)
  .toLowerCase()
  .refine(isEmail, EMAIL_ADVICE);

export const optionalEmailField = blankAsNull(
  line(TEXT_LIMITS.email).refine((text) => text === '' || isEmail(text), EMAIL_ADVICE)
);

export const optionalPhoneField = blankAsNull(
  line(TEXT_LIMITS.phone)
    // Numbers copied from a phone's contacts come wrapped in direction marks.
    .overwrite((text) => text.replace(/[\u200e\u200f\u202a-\u202e]/g, ''))
    .refine(
      (text) => /^([+(]*\d[\d +()./,\u2010-\u2013-]{2,})?$/.test(asciiDigits(text)),
      'Enter a phone number in digits, like +977 980 000 0000.'
    )
);

export const idField = z.guid('This is not a valid id.').toLowerCase();

export const versionField = z.int32('Send the version that you read.').positive();

export const dayField = z.iso
  .date({ error: 'Choose a real date, as YYYY-MM-DD.', abort: true })
  .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, 'Choose a date from 1900 to 2199.');

export const currencyField = z
  .string('Choose a currency.')
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'Choose a currency by its ISO 4217 code, like INR.');

/** A figure as the API takes it: a plain decimal in a string. */
export function figureField(kind: FigureKind): z.ZodString {
  const error = 'Send a decimal of zero or more as a string, like "12000.00".';
  return z
    .string({ error })
    .regex(/^\d+(\.\d+)?$/, { error, abort: true })
    .superRefine((value, context) => {
      const problem = figureProblem(value, kind);
      if (problem) context.addIssue(problem);
    })
    .overwrite((value) => canonical(value, kind));
}

/** A figure as a form takes it: whatever the person typed. */
export function typedFigureField(kind: FigureKind, marks: NumberMarks): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const { value, problem } = readNumber(typed, kind, marks);
    if (value === undefined) context.addIssue(problem);
    return value ?? z.NEVER;
  });
}
