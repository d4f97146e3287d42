import type { Mark } from '@textbook/contract';
import type { Percent } from './arithmetic';

/** What stands for a status or for lateness, in a cell and in its key. */
export type MarkCodes = Record<'excused' | 'missing' | 'late', string>;

const ENGLISH_CODES: MarkCodes = { excused: 'EX', missing: 'NH', late: 'L' };
const SPANISH_CODES: MarkCodes = { excused: 'EX', missing: 'NE', late: 'T' };

/** Writes figures and dates for one language. A blank is the empty string. */
export interface Notation {
  percent: (percent: Percent) => string;
  score: (score: number | null) => string;
  date: (isoDate: string) => string;
  codes: MarkCodes;
  /** The codes alone: "EX", "NH", "L" or nothing. */
  flags: (mark: Mark | undefined) => string;
  /** As it is typed, so that `parseMark` reads it back: "15", "15 L", "EX", "NH". */
  mark: (mark: Mark | undefined) => string;
  /** A percent with its mark's codes: "75.0", "75.0 L", "EX", "0.0 NH". */
  markedPercent: (percent: Percent, mark: Mark | undefined) => string;
}

const spaced = (a: string, b: string): string => (a && b ? `${a} ${b}` : a || b);

export function notationFor(locale: string): Notation {
  // Asked once: on phones each `Intl` call crosses into native code.
  const usesComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  const withMark = (figure: string): string => (usesComma ? figure.replace('.', ',') : figure);
  const dates = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const codes = /^es\b/i.test(locale) ? SPANISH_CODES : ENGLISH_CODES;
  const percent: Notation['percent'] = (value) =>
    value === null ? '' : withMark(value.toFixed(1));
  const score: Notation['score'] = (value) => (value === null ? '' : withMark(String(value)));
  const flags: Notation['flags'] = (mark) =>
    spaced(mark?.status ? codes[mark.status] : '', mark?.late ? codes.late : '');
  return {
    percent,
    score,
    codes,
    flags,
    mark: (mark) => spaced(!mark || mark.status ? '' : score(mark.score), flags(mark)),
    markedPercent: (value, mark) => spaced(percent(value), flags(mark)),
    date: (isoDate) => dates.format(new Date(isoDate)),
  };
}
