import type { Column } from '../table';
import { numberIn } from './cells';
import { termOf, type Term } from './vocabulary';
import { keyOf } from './words';

/** What one cell above a column says. */
export interface Heading {
  /** Without what the other fields took from it. Empty if it only gave a maximum or a date. */
  title: string;
  /** The assessments that have this title. */
  named: Column[];
  term?: Term;
  /** What the column holds of the work that it names, if not its points. */
  holds?: 'percent' | 'comment' | 'maximum' | 'letter';
  maxScore?: number;
  /** `YYYY-MM-DD`. Dates in other forms are left alone, as day and month cannot be told apart. */
  date?: string;
}

export type HeadingReader = (text: string) => Heading;

/** Headings that say "score" without saying of what, the surest first. */
export const SCORE_TERMS: (Term | undefined)[][] = [
  ['score', 'points'],
  ['grade'],
  ['total'],
  ['percent'],
];

export const saysScore = ({ term }: Heading): boolean => SCORE_TERMS.flat().includes(term);

const MAX_HEADING_LENGTH = 200;
/** In brackets, a larger number is the id that Canvas adds. */
const MAX_BRACKETED = 1000;
const N = '(\\d+(?:[.,]\\d+)?)';
const POINTS = '(?:pts?|ptos|points|puntos|marks)\\.?';
const MONTH =
  '(?:jan(?:uary)?|ene(?:ro)?|feb(?:ruary|rero)?|mar(?:ch|zo)?|a[pb]r(?:il)?|mayo?|jun(?:e|io)?|jul(?:y|io)?|aug(?:ust)?|ago(?:sto)?|sept?(?:ember|iembre)?|oct(?:ober|ubre)?|nov(?:ember|iembre)?|dec(?:ember)?|dic(?:iembre)?)\\.?';
const DAY_AND_MONTH = '(\\d\\d?)/(?!\\1\\b)\\d\\d?';
const OUT_OF = '(?:/|out of|sobre|m[aá]x(?:imum|imo)?[.:]?)';

type Rule = [pattern: string, read?: (found: string) => Partial<Heading>];

const asMaximum = (found: string): Partial<Heading> => ({ maxScore: numberIn(found) });

/** What registers and other gradebooks write around a title. */
const decorations = (
  [
    [`\\[total pts: ${N}.*$`, asMaximum],
    [`points grade <numeric maxpoints:${N}.*$`, asMaximum],
    ['[([]?(\\d{4}-\\d\\d-\\d\\d)[)\\]]?$', (date) => ({ date })],
    ['(?:[([]|^| )\\d\\d?[/.-]\\d\\d?[/.-]\\d{2,4}[)\\]]?$'],
    ['[([]\\d\\d?[/.]\\d\\d?[)\\]]$'],
    // "Quiz 1 4/1" and "4/1 Quiz 1", but not "Quiz 1/20" or "20/20".
    [`(?<=\\d) ${DAY_AND_MONTH}$`],
    [`^${DAY_AND_MONTH}(?: |$)`],
    [`[([]?(?:^|(?= ?/)| |\\b)${OUT_OF} ?${N} ?(?:${POINTS})?[)\\]]?$`, asMaximum],
    [`[([]?\\b${N} ?${POINTS}[)\\]]?$`, asMaximum],
    [`[([]${N}[)\\]]$`, (found) => (Number(found) > MAX_BRACKETED ? {} : asMaximum(found))],
    [`[([](?:0|1) ?(?:[-–]|to|a) ?${N}[)\\]]$`, asMaximum],
    [`[([]?\\b(?:\\d\\d?(?: de |[ -])${MONTH}|${MONTH} \\d\\d?)(?:,? \\d{4})?[)\\]]?$`],
    // A weight.
    [`(?:[([]|^)${N} ?%[)\\]]?$`],
    ['[([]?(?:%|\\bpercent(?:age)?|\\bporcentaje)[)\\]]?$', () => ({ holds: 'percent' })],
    ['^(?:manual posting|muted)$'],
    ['[([](?:letter|letra)[)\\]]$', () => ({ holds: 'letter' })],
    [
      '[([]?\\b(?:comments?|feedback|comentarios?|retroalimentaci[oó]n)[)\\]]?$',
      () => ({ holds: 'comment' }),
    ],
    ['\\bmax(?:imum)?(?: points)?$', () => ({ holds: 'maximum' })],
    ['[([](?:real|score|points|puntos)[)\\]]$'],
    [' (?:scores?|marks?|results?|points|grade|total|nota)$'],
    ['^(?:quiz|assignment|lesson|workshop|cuestionario|tarea|examen|lecci[oó]n|taller): ?'],
    ['^(?:score|mark|notas?|puntuaci[oó]n|calificaci[oó]n):? (?:(?:del?|for|in|on) )?'],
  ] satisfies Rule[] as Rule[]
).map(([pattern, read]) => ({ pattern: new RegExp(pattern, 'i'), read }));

export function headingReader(columns: readonly Column[]): HeadingReader {
  const keys = columns.map(({ assessment }) => keyOf(assessment.title));

  function namedBy(title: string): Column[] {
    const exact = columns.filter(({ heading }) => heading === title);
    const key = keyOf(title);
    return exact.length > 0 || !key ? exact : columns.filter((_, index) => keys[index] === key);
  }

  function read(title: string, facts: Partial<Heading>): Heading {
    const named = namedBy(title);
    const term = termOf(title);
    const rule = decorations.find(({ pattern }) => pattern.test(title));
    if (named.length > 0 || term || !rule) return { ...facts, title, named, term };
    const found = rule.pattern.exec(title)?.[1] ?? '';
    const rest = title.replace(rule.pattern, '').replace(/[\s:,–-]+$/, '');
    return read(rest, { ...rule.read?.(found), ...facts });
  }

  return (text) => read(text.slice(0, MAX_HEADING_LENGTH).replace(/\s+/g, ' '), {});
}
