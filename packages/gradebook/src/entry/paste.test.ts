import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rosterOf } from '../roster';
import { planPaste } from './paste';

const classOf = (...students: (string | object)[]) =>
  rosterOf(
    students.map((student, index) => ({
      id: `s${index}`,
      displayName: '',
      ...(typeof student === 'string' ? { displayName: student } : student),
    })),
    'first',
    'en',
  );

const roster = classOf(
  'Ana Ruiz',
  { displayName: 'benny', registerName: 'Ben Cole', email: 'ben@school.test' },
  'José Núñez',
);

function paste(text: string, students = roster) {
  const { placed, unplaced } = planPaste(text, students, { title: 'Cells', maxScore: 20 });
  return {
    placed: Object.fromEntries(placed.map(({ entry, score }) => [entry.name, score])),
    unplaced: unplaced.map(({ line, problem }) => `${line} ${problem}`),
  };
}

const everyone = { 'Ana Ruiz': 15, 'Ben Cole': 7.5, 'José Núñez': 0 };

test.each([
  ['a bare column', '15\n7.5\n0\n'],
  ['decimal commas and Windows line ends', '15\r\n7,5\r\n0\r\n'],
  ['a column under a heading', 'Score\n15\n7.5\n0'],
  ['a column under a heading, with blank lines after it', 'Score\n15\n7.5\n0\n\n\n'],
  ['names in any order', 'José Núñez\t0\nAna Ruiz\t15\nBen Cole\t7,5'],
  ['names in other spellings', '\ufeffRUIZ, ANA\t15\n benny \t7.5\njose  nunez\t0'],
  ['e-mail addresses', 'Ana Ruiz\t15\nBen@School.test\t7.5\nJosé Núñez\t0'],
  ['last and first names in two columns', 'Ruiz\tAna\t15\nCole\tBen\t7.5\nNúñez\tJosé\t0'],
  [
    'row numbers and comments',
    '1\tAna Ruiz\t15\tgood\n2\tBen Cole\t7.5\t\n3\tJosé Núñez\t0\t"two\nlines"',
  ],
  ['scores before names', '15\tAna Ruiz\n7.5\tBen Cole\n0\tJosé Núñez'],
  ['semicolons', 'Ana Ruiz;15\nBen Cole;7,5\nJosé Núñez;0'],
  ['commas and quotes', '"Ruiz, Ana",15\nBen Cole,"7,5"\nJosé Núñez,0'],
  ['typed lines', 'Ana Ruiz 15/20\nCole, Ben 7,5\n\nJosé Núñez: 0'],
  ['a typed list', '1. Ana Ruiz:15\n2) Ben Cole = 7,5\n• José Núñez 0'],
  ['typed lines, one with a comma', 'Ana Ruiz 15\nBen Cole, 7.5\nJosé Núñez 0'],
  ['a line typed under pasted cells', 'Ana Ruiz\t15\nBen Cole\t7.5\nJosé Núñez 0'],
  ['other separators in comments', 'Ana Ruiz,15,good; neat\nBen Cole,7.5,a\tb\nJosé Núñez,0,'],
  ['a header row', 'Name\tScore\nAna Ruiz\t15\nBen Cole\t7.5\nJosé Núñez\t0'],
  [
    'several assessments, by title',
    'Student\tAtoms\tCells\nAna Ruiz\t1\t15\nBen Cole\t2\t7.5\nJosé Núñez\t3\t0',
  ],
])('places %s', (_, text) => {
  expect(paste(text).placed).toEqual(everyone);
});

test('a blank, or a word, keeps its place in a bare column', () => {
  expect(paste('15\n\n12')).toEqual({ placed: { 'Ana Ruiz': 15, 'José Núñez': 12 }, unplaced: [] });
  expect(paste('absent\n9\n12\n')).toEqual({
    placed: { 'Ben Cole': 9, 'José Núñez': 12 },
    unplaced: ['1 notANumber'],
  });
});

test('a word on top that may be a heading shifts no score to the next student', () => {
  expect(paste('Score\n15\n7')).toEqual({
    placed: {},
    unplaced: ['1 notANumber', '2 unclearTop', '3 unclearTop'],
  });
  expect(paste('Cells\n15\n7').placed).toEqual({ 'Ana Ruiz': 15, 'Ben Cole': 7 });
});

test('letters with a stroke match their plain forms', () => {
  expect(
    paste('Lukasz Zak\t1\nYILDIZ WEISS\t2', classOf('Łukasz Żak', 'Yıldız Weiß')).placed,
  ).toEqual({
    'Łukasz Żak': 1,
    'Yıldız Weiß': 2,
  });
});

test('says when it took a row for a heading', () => {
  expect(paste('Score\n1\n2\n3').unplaced).toEqual(['1 heading']);
  expect(paste('Name\tScore\nAna Ruiz\t1').unplaced).toEqual(['1 heading']);
  expect(paste('Biology 2B\t\n\t\nName\tScore\nZed\t2\nAna Ruiz\t1\nYan\t').unplaced).toEqual([
    '1 heading',
    '3 heading',
    '4 unknownStudent',
    '6 unknownStudent',
  ]);
});

test('a dash is a blank', () => {
  const plan = { placed: { 'Ben Cole': 9 }, unplaced: [] };
  expect(paste('-\n9\n–')).toEqual(plan);
  expect(paste('Ana Ruiz\t—\nBen Cole\t9')).toEqual(plan);
});

test('a bare column that is longer than the class places nothing', () => {
  expect(paste('20\n15\n7\n12')).toEqual({
    placed: {},
    unplaced: ['1 tooManyRows', '2 tooManyRows', '3 tooManyRows', '4 tooManyRows'],
  });
});

test('names every row that it could not place', () => {
  expect(paste('Ana Ruiz\t21\nZed\t3\nBen Cole\t4\nbenny\t5\nJosé Núñez\t1,000')).toEqual({
    placed: {},
    unplaced: [
      '1 outOfRange',
      '2 unknownStudent',
      '3 repeatedStudent',
      '4 repeatedStudent',
      '5 ambiguous',
    ],
  });
  expect(paste('Ana Ruiz\t1\t2').unplaced).toEqual(['1 severalScores']);
  expect(paste('Ana Ruiz,7,5').unplaced).toEqual(['1 severalScores']);
});

test("another class's list is not placed by its order", () => {
  expect(paste('Xia\t1\nYan\t2\nZed\t3').placed).toEqual({});
  expect(paste('Xia 1\nYan 2\nZed 3').placed).toEqual({});
});

test('a row number is not taken for a missing score', () => {
  expect(paste('1\tAna Ruiz\t\n2\tBen Cole\t').placed).toEqual({});
});

test('equal names need an e-mail address', () => {
  const twins = classOf(
    { displayName: 'Ana', email: 'a@x.test' },
    { displayName: 'Ana', email: 'b@x.test' },
  );
  expect(paste('Ana\t1', twins).unplaced).toEqual(['1 severalStudents']);
  expect(paste('Ana\tb@x.test\t1\nAna (a@x.test)\t\t2', twins).placed).toEqual({
    'Ana (a@x.test)': 2,
    'Ana (b@x.test)': 1,
  });
});

test('names may hold digits', () => {
  const numbered = classOf('007', 'Student 01', 'Student 02');
  expect(paste('007\t7\nStudent 02\t2', numbered).placed).toEqual({ '007': 7, 'Student 02': 2 });
  expect(paste('Student 01,15\nStudent 02,2', numbered).placed).toEqual({
    'Student 01': 15,
    'Student 02': 2,
  });
});

test('any table of names and scores, however it was saved, gives each student their own', () => {
  const names = Object.keys(everyone);
  const sheet = fc.record({
    order: fc.shuffledSubarray(names, { minLength: 1 }),
    hundredths: fc.array(fc.integer({ min: 0, max: 2000 }), { minLength: 3, maxLength: 3 }),
    separator: fc.constantFrom('\t', ';', ',', ' '),
    newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    mark: fc.constantFrom('.', ','),
    upperCase: fc.boolean(),
  });
  fc.assert(
    fc.property(sheet, ({ order, hundredths, separator, newline, mark, upperCase }) => {
      const scores = order.map((name, index) => [name, hundredths[index]! / 100] as const);
      const lines = scores.map(([name, score]) => {
        const figure = String(score).replace('.', mark);
        return (
          (upperCase ? name.toUpperCase() : name) +
          separator +
          (separator === mark ? `"${figure}"` : figure)
        );
      });
      expect(paste(lines.join(newline))).toEqual({
        placed: Object.fromEntries(scores),
        unplaced: [],
      });
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('any text at all places at most one score in range for each student', () => {
  const piece = fc.constantFrom(
    'Ana Ruiz',
    'benny',
    'x',
    '7',
    '25',
    '0,5',
    '\t',
    '\n',
    ',',
    ';',
    '"',
    ' ',
    '/',
  );
  const noise = fc.string({ unit: 'binary', minLength: 1, maxLength: 2 });
  const unit = fc.oneof({ arbitrary: piece, weight: 5 }, noise);
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
      const { placed } = planPaste(text, roster, { title: 'Cells', maxScore: 20 });
      expect(new Set(placed.map(({ entry }) => entry)).size).toBe(placed.length);
      expect(placed.every(({ score }) => score >= 0 && score <= 20)).toBe(true);
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test.each([' ', '/', '"', 'a ', '7'])('a vast cell of %j is one row that has no place', (unit) => {
  expect(paste(`x${unit.repeat(100_000)}x`).unplaced).toEqual(['1 notANumber']);
});
