import type { Mark, MarkStatus } from '@textbook/contract';

export type ScoreProblem =
  'notANumber' | 'ambiguous' | 'tooManyDecimals' | 'outOfRange' | 'otherMaximum';

export type ScoreReading = { score: number | null } | { problem: ScoreProblem };

export type MarkReading = Required<Mark> | { problem: ScoreProblem };

/** Past this it is prose, on which the patterns below would take quadratic time. */
const LONGEST = 100;
const DECIMAL = /^(-?)(\d*)(?:[.,](\d*))?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Arabic, Persian and Devanagari keypads. Each zero's code ends in a hexadecimal 0 or 6. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;

function inAscii(text: string): string {
  return text
    .replace(/\s*½/, '.5')
    .replace(/[\uff0c-\uff19]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(OTHER_DIGITS, (digit) =>
      String((digit.charCodeAt(0) % 16) - (digit > '\u0900' ? 6 : 0)),
    )
    .replace('\u066b', '.')
    .replace('\u2212', '-')
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .trim();
}

function readDecimal(text: string, maximum: number): ScoreReading {
  const [, sign = '', whole = '', decimals = ''] = DECIMAL.exec(text) ?? [];
  if (whole + decimals === '') return { problem: 'notANumber' };
  const tooPrecise = /^\d\d0*[1-9]/.test(decimals);
  if (MAYBE_THOUSANDS.test(text) && (!tooPrecise || Number(whole + decimals) <= maximum)) {
    return { problem: 'ambiguous' };
  }
  if (tooPrecise) return { problem: 'tooManyDecimals' };
  const score = Number(`0${whole}.${decimals}`);
  return score > maximum || (sign && score > 0) ? { problem: 'outOfRange' } : { score };
}

/** Reads a score as teachers type it: "7,5", "7'5", "15 pts" or "15/20". Blank is no score, not zero. */
export function parseScore(typed: string, maxScore: number): ScoreReading {
  if (typed.trim().length > LONGEST) return { problem: 'notANumber' };
  const text = inAscii(typed.trim())
    .replace(/(\d)['’´](?=\d)/, '$1.')
    .replace(/(\d) ?(?:pts?|ptos|points?|puntos?)\.?$/i, '$1')
    .replace(/ (?:out of|sobre) /i, '/');
  if (text === '') return { score: null };

  const [, score = text, outOf] = /^([^/]*?)\s*\/\s*([^/]+)$/.exec(text) ?? [];
  const reading = readDecimal(score, maxScore);
  if (outOf === undefined || ('problem' in reading && reading.problem === 'notANumber')) {
    return reading;
  }
  const stated = readDecimal(outOf, Infinity);
  if ('problem' in stated) return stated;
  return stated.score === maxScore ? reading : { problem: 'otherMaximum' };
}

// In either language, whichever the app is in. No letter of a scale is among them: an E is a grade.
const STATUS_WORDS: [MarkStatus, RegExp][] = [
  ['excused', /^(ex|exc|excused|exempt|exent[oa]|justificad[oa])$/],
  [
    'missing',
    /^(0([.,]0*)? ?)?(nh|nhi|m|mi|missing|not handed in|ne|np|no entregad[oa]|no presentad[oa]|sin entregar)$/,
  ],
];
const LATE_WORD = '(?:late|l|tarde|t|con retraso)';
const LATE = new RegExp(`^${LATE_WORD}(?![a-z])[ ,]*|(?:, |([^a-z]))${LATE_WORD}$`);

/**
 * Reads a score, "EX" for excused or "NH" for not handed in, each with or without an "L" for late,
 * in any letter case, and also as whole words.
 */
export function parseMark(typed: string, maxScore: number): MarkReading {
  if (typed.trim().length > LONGEST) return { problem: 'notANumber' };
  const text = inAscii(
    typed.replace(/[\uff21-\uff5a]/g, (fullWidth) => fullWidth.normalize('NFKC')),
  )
    .toLowerCase()
    .replace(/[\s()]+/g, ' ')
    .replace(/([a-z])\./g, '$1')
    .trim();
  const late = LATE.test(text);
  const rest = text.replace(LATE, '$1').trim();
  const [status] = STATUS_WORDS.find(([, words]) => words.test(rest)) ?? [];
  if (status) return { score: status === 'missing' ? 0 : null, status, late };
  // Brackets only set a code apart: accountants write a negative number in them.
  const reading = parseScore(late ? rest : typed, maxScore);
  return 'problem' in reading ? reading : { ...reading, status: null, late };
}
