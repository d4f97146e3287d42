import { noGrading } from '@textbook/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { presetScales } from './scales';
import { buildTable } from './table';
import { labelOf, termGrader } from './term';

const category = (id, weight, more = {}) => ({
  id,
  name: id,
  weight,
  dropLowest: false,
  kinds: [],
  ...more,
});
const byPoints = { ...noGrading, method: 'points' };
const weighted = (dropLowest = false) => ({
  ...noGrading,
  method: 'categories',
  categories: [
    category('Homework', 30, { kinds: ['homework'], dropLowest }),
    category('Exam', 70, { kinds: ['quiz'] }),
  ],
  scale: presetScales.letters,
});

/** Five homeworks with 5 out of 5, and 40 out of 100 in the exam, but for `marks`. */
function tableOf(grading, marks = {}, { student = {}, ...options } = {}) {
  const assessments = [0, 1, 2, 3, 4, 5].map((at) => ({
    id: `a${at}`,
    title: `Work ${at}`,
    date: `2027-01-0${at + 1}`,
    ...(at < 5 ? { kind: 'homework', maxScore: 5 } : { kind: 'quiz', maxScore: 100 }),
  }));
  const grades = assessments.map(({ id }, at) => {
    return { assessmentId: id, studentId: 's', comment: '', score: at < 5 ? 5 : 40, ...marks[at] };
  });
  const group = { name: '2B', subject: 'Biology', term: 'Spring', grading };
  const students = [{ id: 's', displayName: 'Ana', ...student }];
  return buildTable(
    { group, students, assessments, grades },
    { locale: 'en', order: 'first', ...options },
  );
}

const excused = { score: null, status: 'excused' };
const missing = { score: 0, status: 'missing' };

test.each([
  ['by points', byPoints, {}, 90, 52],
  ['homework 30 and exam 70', weighted(), {}, 90, 58],
  ['with the exam excused', weighted(), { 5: excused }, 100, 100],
  ['with a homework not handed in', weighted(), { 2: missing }, 73.3, 52],
  ['with that homework dropped', weighted(true), { 2: missing }, 73.3, 58],
  ['with a late exam', weighted(), { 5: { late: true } }, 90, 58],
  ['by points, less the lowest', { ...byPoints, dropLowest: true }, {}, 90, 100],
])('%s', (_, grading, marks, average, percent) => {
  expect(tableOf(grading, marks)).toMatchObject({
    rows: [{ average, term: { percent } }],
    termAverage: percent,
  });
});

test('the breakdown shows what counted, what was dropped, and where a weight went', () => {
  expect(tableOf(weighted(true), { 2: missing }).rows[0].term.parts).toMatchObject([
    { counted: 4, earned: 20, possible: 20, percent: 100, share: 30, dropped: 2 },
    { counted: 1, earned: 40, possible: 100, percent: 40, share: 70, dropped: undefined },
  ]);
  expect(tableOf(weighted(), { 5: excused }).rows[0].term.parts).toMatchObject([
    { share: 100 },
    { counted: 0, percent: null, share: null },
  ]);
});

test('there is no term grade while it is off, or when marks are left out of the table', () => {
  const termOf = (...args) => tableOf(...args).rows[0].term;
  expect(termOf(undefined)).toBeUndefined();
  expect(termOf({ ...weighted(), method: 'off' })).toBeUndefined();
  expect(termOf(weighted(), {}, { kind: 'homework' })).toBeUndefined();
  expect(termOf(weighted(), { 5: { score: null } }, { to: '2027-01-05' }).percent).toBe(100);
});

test('an override stands in place of the grade, and leaves the figure', () => {
  const [{ term }] = tableOf(weighted(), {}, { student: { termOverride: 'D' } }).rows;
  expect(term).toMatchObject({ percent: 58, label: 'F', grade: 'D', overridden: true });
});

test('a scale applies to the figure as shown', () => {
  const grade = termGrader({ ...byPoints, scale: presetScales.letters }, [{ maxScore: 2000 }]);
  expect(grade([1799])).toMatchObject({ percent: 90, grade: 'A' });
  expect(grade([1798.99])).toMatchObject({ percent: 89.9, grade: 'B' });
  expect(grade([null])).toMatchObject({ percent: null, grade: '' });
  expect([100, 58, 45, 0].map((at) => labelOf(presetScales.tenPoints, at))).toEqual([
    '10',
    '6',
    '5',
    '1',
  ]);
  expect([92, 50, 49.9, 0].map((at) => labelOf(presetScales.sixToOne, at))).toEqual([
    '1',
    '4',
    '5',
    '6',
  ]);
});

test('an only mark is kept, and of equally low ones the heaviest is dropped', () => {
  const grade = termGrader(
    { ...byPoints, dropLowest: true },
    [10, 100, 20].map((maxScore) => ({ maxScore })),
  );
  expect(grade([2, null, null]).percent).toBe(20);
  expect(grade([5, 50, 20]).parts).toMatchObject([{ dropped: 1, percent: 83.3 }]);
});

test('work whose category was removed counts by its kind, and a weight of 0 does not count', () => {
  const grading = weighted();
  grading.categories.push(category('Practice', 0));
  const works = ['gone', 'Practice'].map((categoryId) => ({
    kind: 'quiz',
    maxScore: 10,
    categoryId,
  }));
  const grade = termGrader(grading, works);
  expect(grade([4, 10])).toMatchObject({ percent: 40, parts: [{}, { share: 100 }, { share: 0 }] });
  expect(grade([null, 10]).percent).toBeNull();
});

// In hundredths. Round maxima and weights make exact halves common.
const maximum = fc.oneof(
  fc.constantFrom(500, 800, 1600, 2000, 8000),
  fc.integer({ min: 1, max: 10_000_000 }),
);
const work = maximum.chain((max) => {
  const score = fc.oneof(
    fc.integer({ min: 0, max }),
    fc.nat(Math.floor(max / 100)).map((whole) => whole * 100),
  );
  return fc.record({ max: fc.constant(max), score: fc.option(score) });
});
const pools = fc.array(
  fc.record({
    weight: fc.oneof(fc.constantFrom(0, 1000, 3000, 5000), fc.nat(100_000)),
    dropLowest: fc.boolean(),
    works: fc.array(work, { maxLength: 6 }),
  }),
  { minLength: 1, maxLength: 12 },
);

function termOf(sketch, reorder = (all) => all) {
  const categories = sketch.map(({ weight, dropLowest }, at) =>
    category(`c${at}`, weight / 100, { dropLowest }),
  );
  const all = reorder(
    sketch.flatMap(({ works }, at) =>
      works.map(({ max, score }) => ({
        kind: 'quiz',
        categoryId: `c${at}`,
        maxScore: max / 100,
        score,
      })),
    ),
  );
  const scores = all.map(({ score }) => (score === null ? null : score / 100));
  return termGrader({ ...noGrading, method: 'categories', categories }, all)(scores);
}

const total = (values) => values.reduce((sum, value) => sum + BigInt(value), 0n);
const tenthsOf = (n, d) => (1000n * n) / d + (((1000n * n) % d) * 2n >= d ? 1n : 0n);

function exactTenths(sketch) {
  const fractions = sketch.flatMap(({ weight, dropLowest, works }) => {
    const shown = ({ score, max }) => Number(tenthsOf(BigInt(score), BigInt(max)));
    const marked = works
      .filter(({ score }) => score !== null)
      .sort((a, b) => shown(a) - shown(b) || b.max - a.max || a.score - b.score);
    const kept = marked.slice(dropLowest && marked.length > 1 ? 1 : 0);
    if (kept.length === 0) return [];
    return {
      weight,
      n: total(kept.map(({ score }) => score)),
      d: total(kept.map(({ max }) => max)),
    };
  });
  const common = fractions.reduce((product, { d }) => product * d, 1n);
  const weights = total(fractions.map(({ weight }) => weight));
  const sum = total(fractions.map(({ weight, n, d }) => BigInt(weight) * n * (common / d)));
  return weights === 0n ? null : Number(tenthsOf(sum, common * weights));
}

test('a term grade is the exact weighted fraction, rounded half up once, in any order', () => {
  fc.assert(
    fc.property(pools, (sketch) => {
      const tenths = exactTenths(sketch);
      const expected = tenths === null ? null : tenths / 10;
      return (
        termOf(sketch).percent === expected &&
        termOf(sketch, (all) => all.reverse()).percent === expected
      );
    }),
    { seed: 14, numRuns: 2000 },
  );
});

test('a sum that binary fractions put just under a half is rounded up', () => {
  const pool = (weight, score) => ({ weight, dropLowest: false, works: [{ max: 8000, score }] });
  expect(termOf([pool(3000, 2300), pool(7000, 2300)]).percent).toBe(28.8);
});
