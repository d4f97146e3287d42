import { z } from 'zod';
import { countBytes, countCharacters, isBlank } from './characters';
import { maxCount, maxLength, minLength } from './limits';
import { problem } from './problems';

// Messages here are keys: see `readProblem`.

export const id = z.guid().toLowerCase();

/** An instant as sent by a caller, brought to the one form in which instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString());

/** An instant in a reply: always UTC with milliseconds. */
export const timestamp = z.string().meta({ format: 'date-time' });

const YEARS = { first: 1900, last: 2199 };

/** A year typed as "27" is stored by date pickers as 0027. */
function hasLikelyYear(date: string): boolean {
  const year = Number(date.slice(0, 4));
  return year >= YEARS.first && year <= YEARS.last;
}

/** A day that someone chose. */
export const date = z.iso
  .date({ error: problem('date'), abort: true })
  .refine(hasLikelyYear, problem('year'));

/** An instant that someone chose. */
export const chosenInstant = instant.refine(hasLikelyYear, problem('year'));

/** The same, kept as written, because its offset tells which day it was for whoever chose it. */
export const localInstant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasLikelyYear, problem('year'));

/** The longest emoji has 15 code units. Past that, a "character" is only a pile of accents. */
const MAX_UNITS_PER_CHARACTER = 16;

/** On average. Hindi takes about 7, an emoji with a skin tone 8, and a family of four 25. */
const MAX_BYTES_PER_CHARACTER = 12;
/** A name or title may be nothing but the longest emoji. */
const SMALL_TEXT_BYTES = 2048;

/** NUL and lone surrogates, which PostgreSQL and UTF-8 cannot hold. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

const tidied = (tidy: (value: string) => string): z.ZodString =>
  z
    .string(problem('required'))
    .overwrite((value) => tidy(value.replace(UNSTORABLE, '')).trim())
    .overwrite((value) => (isBlank(value) ? '' : value));

function bounded(max: number, tidy: (value: string) => string): z.ZodString {
  const maxBytes = Math.max(max * MAX_BYTES_PER_CHARACTER, SMALL_TEXT_BYTES);
  const fits = (value: string): boolean =>
    value.length <= max ||
    (value.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(value) <= max);
  return tidied(tidy)
    .refine(fits, { error: problem('tooLong', max), abort: true })
    .refine((value) => value.length <= max || countBytes(value) <= maxBytes, problem('tooBulky'))
    .meta({ maxLength: max });
}

/** One line that may be empty. Runs of white space become one space. */
export const optionalLine = (max: number): z.ZodString =>
  bounded(max, (value) => value.replace(/\s+/g, ' '));

/** Free text that may be empty. Line breaks stay. */
export const optionalText = (max: number): z.ZodString =>
  bounded(max, (value) => value.replace(/\r\n?/g, '\n'));

export const line = (max: number): z.ZodString => optionalLine(max).min(1, problem('required'));
export const text = (max: number): z.ZodString => optionalText(max).min(1, problem('required'));

/** Its length is in code units, since it is indexed. The server matches its accents in any spelling. */
export const email = tidied((value) => value.toLowerCase())
  .min(1, problem('required'))
  .max(maxLength.email, problem('tooLong', maxLength.email))
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, problem('email'));

/** Keyboards differ in how they spell "é", so passwords are normalised, but never trimmed. */
export const password = z
  .string(problem('required'))
  .min(1, problem('required'))
  .max(maxLength.password, problem('tooLong', maxLength.password))
  .normalize('NFKC');

export const newPassword = password.refine(
  (value) => countCharacters(value) >= minLength.password,
  problem('tooShort', minLength.password),
);

export function idList(max: number): z.ZodArray<typeof id> {
  return z
    .array(id)
    .max(max, problem('tooMany', max))
    .overwrite((ids) => [...new Set(ids)]);
}

const fraction = z.number().min(0).max(1);

/** A rectangle in fractions of the displayed page, from its top left. */
const rect = z.object({ x: fraction, y: fraction, w: fraction, h: fraction });
export const rects = z.array(rect).max(maxCount.rects, problem('tooMany', maxCount.rects));

export const pageNumber = z.int32().min(1);

/** What every record that devices keep carries. */
export const replicated = {
  /** When the record last changed for this viewer, on the server's strictly rising clock. */
  stamp: timestamp,
  /** Gone, or no longer this viewer's to see. Its texts are then empty. */
  deleted: z.boolean(),
};
