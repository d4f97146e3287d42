import fc from 'fast-check';
import { expect, test } from 'vitest';
import { notationFor } from '../notation';
import { parseMark, parseScore } from './score';

test.each([
  ['7,5', 7.5],
  [' 7.5 ', 7.5],
  ['15/20', 15],
  ['7,5 / 20,0', 7.5],
  ['0', 0],
  ['20', 20],
  ['.5', 0.5],
  ['7.', 7],
  ['07', 7],
  ['7.5000', 7.5],
  ['7½', 7.5],
  ['１５', 15],
  ['١٢٫٥', 12.5],
  ['१९', 19],
  ['\u00a015\u200e', 15],
  ['', null],
  ['  ', null],
])('reads "%s" as %s', (typed, score) => {
  expect(parseScore(typed, 20)).toEqual({ score });
});

test.each([
  ['20.01', 'outOfRange'],
  ['-1', 'outOfRange'],
  ['21/20', 'outOfRange'],
  ['7.125', 'tooManyDecimals'],
  ['0.001', 'tooManyDecimals'],
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['15/25', 'otherMaximum'],
  ['75/100', 'otherMaximum'],
  ['absent', 'notANumber'],
  ['n/a', 'notANumber'],
  ['75%', 'notANumber'],
  ['1e1', 'notANumber'],
  ['0x10', 'notANumber'],
  ['1 5', 'notANumber'],
  ['1²', 'notANumber'],
  ['1,2,3', 'notANumber'],
  [',', 'notANumber'],
  ['-', 'notANumber'],
  ['/20', 'notANumber'],
  ['4/1/27', 'notANumber'],
])('refuses "%s" as %s', (typed, problem) => {
  expect(parseScore(typed, 20)).toEqual({ problem });
});

test('a figure that could be a thousand is never guessed', () => {
  expect(parseScore('1,000', 1000)).toEqual({ problem: 'ambiguous' });
  expect(parseScore('1.234', 2000)).toEqual({ problem: 'ambiguous' });
});

test('whatever is typed, a score is in range and has at most two decimals', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,/- ') });
  fc.assert(
    fc.property(typed, (text) => {
      const reading = parseScore(text, 80);
      if ('problem' in reading || reading.score === null) return true;
      return /^\d+(\.\d\d?)?$/.test(String(reading.score)) && reading.score <= 80;
    }),
    { seed: 5, numRuns: 5000 },
  );
});

test.each([
  [
    ['EX', ' ex ', 'Exc.', 'excused', 'Exenta', 'ＥＸ'],
    { score: null, status: 'excused', late: false },
  ],
  [
    ['NH', 'm', 'Not  handed in', 'N.P.', 'ne', 'no entregado', '0 NH', '0,0 (NE)'],
    { score: 0, status: 'missing', late: false },
  ],
  [
    ['7,5 L', '7.5l', 'L 7.5', '7½ late', '7.5/20 (Late)', '7,5 T', '7.5, tarde', '7.5\u00a0L'],
    { score: 7.5, status: null, late: true },
  ],
  [['L', 'late'], { score: null, status: null, late: true }],
  [['', '  '], { score: null, status: null, late: false }],
  [
    ['E', 'F', 'A', '5 EX', '5 NH', 'lol', 'LL', '(5)', 'extra', '1 L 5'],
    { problem: 'notANumber' },
  ],
  [['21 L'], { problem: 'outOfRange' }],
])('%j is read as %o', (spellings, reading) => {
  expect(spellings.map((typed) => parseMark(typed, 20))).toEqual(spellings.map(() => reading));
});

test.each(['en', 'es'])('a mark is read back as it is written in %s', (locale) => {
  const scored = fc.option(fc.nat(2000).map((hundredths) => hundredths / 100));
  const marks = fc.oneof(
    scored.map((score) => ({ score, status: null })),
    fc.constantFrom({ score: null, status: 'excused' }, { score: 0, status: 'missing' }),
  );
  const notation = notationFor(locale);
  fc.assert(
    fc.property(marks, fc.boolean(), (mark, late) => {
      expect(parseMark(notation.mark({ ...mark, late }), 20)).toEqual({ ...mark, late });
    }),
    { seed: 3, numRuns: 300 },
  );
});
