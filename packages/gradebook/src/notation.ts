import type { Percent } from './arithmetic';

/** Writes figures and dates for one language. A blank is the empty string. */
export interface Notation {
  percent: (percent: Percent) => string;
  score: (score: number | null) => string;
  date: (isoDate: string) => string;
}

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
  return {
    percent: (percent) => (percent === null ? '' : withMark(percent.toFixed(1))),
    score: (score) => (score === null ? '' : withMark(String(score))),
    date: (isoDate) => dates.format(new Date(isoDate)),
  };
}
