import fc from 'fast-check';
import { expect, test } from 'vitest';
import { percentOf } from '../arithmetic';
import { tableOf } from '../testing/gradebooks';
import { biology, idOf, offered, pasted, previewOf } from '../testing/imports';
import { placeBlock } from './block';
import { readCell } from './cells';
import { layOutSheet } from './layout';
import { chooseColumn, chooseStudents, noChoices } from './preview';
import { likelyMatches, matchesByOrder } from './shortcuts';
import { readPastedCells } from './source';

const cells = idOf('Cells')!;

test('a column chosen by hand takes over from the one found, on the scale given', () => {
  const sheet = pasted('Name | Cells | Retake /10 | Again\nKim | 5 | 8 | 90');
  const retake = chooseColumn(noChoices, 2, { kind: 'scores', assessmentId: cells, outOf: 10 });
  expect(offered(previewOf(sheet, 'Cells', biology, retake))).toEqual(['Kim, Cells: 16']);
  const again = chooseColumn(retake, 3, { kind: 'scores', assessmentId: cells, outOf: 100 });
  expect(offered(previewOf(sheet, 'Cells', biology, again))).toEqual(['Kim, Cells: 18']);
});

test('a student matched by hand leaves their other row', () => {
  const sheet = pasted('Ana Ruiz | 9\nAnnie | 2\nNan | 3');
  const once = chooseStudents(noChoices, { 1: 's0' });
  expect(offered(previewOf(sheet, 'Cells', biology, once))).toEqual(['Ana Ruiz, Cells: 2']);
  expect(offered(previewOf(sheet, 'Cells', biology, chooseStudents(once, { 2: 's0' })))).toEqual([
    'Ana Ruiz, Cells: 3',
  ]);
});

test('of a student’s two rows, one counts once the other is left out', () => {
  const choices = chooseStudents(noChoices, { 0: null });
  expect(offered(previewOf(pasted('Kim | 1\nKim | 2'), 'Cells', biology, choices))).toEqual([
    'Kim, Cells: 2',
  ]);
});

test('similar names are suggested, unless two rows or two students could be meant', () => {
  const sheet = pasted(
    'Núñez García, José | 1\nBenjamin Cole | 2\nRyan | 3\nAna R. | 4\nA. Ruiz | 5',
  );
  expect(likelyMatches(previewOf(sheet, 'Cells'))).toEqual({ 0: 's2', 1: 's1' });
});

test.each([
  ['15\n\n7,5\n', 0],
  ['Score\n15\n-\n7,5', 1],
])('a bare column follows the list when asked, blanks included: %j', (text, top) => {
  const sheet = pasted(text);
  const rows = matchesByOrder(layOutSheet(sheet, biology), biology)!;
  expect(rows[top]).toBe('s0');
  expect(offered(previewOf(sheet, 'Cells', biology, chooseStudents(noChoices, rows)))).toEqual([
    'Ana Ruiz, Cells: 15',
    'José Núñez, Cells: 7.5',
  ]);
});

test('a bare column that is longer than the class has no order', () => {
  expect(
    matchesByOrder(layOutSheet(pasted('1\n2\n3\n4\n5\n6\n7'), biology), biology),
  ).toBeUndefined();
});

test('says what it overwrites, and leaves the flags that a sheet cannot know of', () => {
  const marks = [
    3,
    { score: 4, late: true },
    { score: 0, status: 'missing' },
    { status: 'excused' },
    9,
    null,
  ];
  const table = tableOf({
    students: ['A a', 'B b', 'C c', 'D d', 'E e', 'F f'],
    assessments: [{ title: 'Cells', maxScore: 20, marks }],
  });
  const { placements } = previewOf(
    pasted('A a | 5\nB b | 4\nC c | 0\nD d | 1\nE e | \nF f | 2', table),
    'Cells',
    table,
  );
  expect(placements.map(({ effect }) => effect)).toEqual([
    'replaces',
    'none',
    'none',
    'replaces',
    'adds',
  ]);
  expect(placements[3]).toMatchObject({
    before: { score: null, status: 'excused' },
    after: { score: 1, status: null },
  });
});

test('a rounded percent gives back its score', () => {
  const scored = fc
    .integer({ min: 1, max: 200 })
    .chain((max) => fc.tuple(fc.constant(max), fc.integer({ min: 0, max: max * 2 })));
  fc.assert(
    fc.property(scored, ([max, halves]) => {
      expect(readCell(`${percentOf(halves / 2, max)}%`, max)).toMatchObject({ score: halves / 2 });
    }),
    { seed: 14 },
  );
});

test('a block is placed from its corner, whole or not at all', () => {
  expect(offered(placeBlock('1\tEX\r\n\t2,5\r\n', biology, 2, 1))).toEqual([
    'José Núñez, Quiz 1: 1',
    'José Núñez, Quiz 2: EX',
    'Kim, Quiz 2: 2.5',
  ]);
  expect(placeBlock('1\t2', biology, 0, 2)).toEqual({ problem: 'doesNotFit' });
  expect(placeBlock('1\n21', biology, 0, 0)).toMatchObject({ problem: 'outOfRange', cell: '21' });
  expect(placeBlock('Kim\t2', biology, 0, 0)).toEqual({ problem: 'hasWords' });
});

const people = [
  ['Ana', 'Ruiz'],
  ['Ben', 'Cole'],
  ['José', 'Núñez'],
  ['Ryan', 'Scott'],
  ['Scott', 'Ryan'],
  ['Kim', 'Torres'],
  ['Ana', 'Cole'],
];
const nameForms = [
  { headings: ['Name'], cells: ([first, last]) => [`${first} ${last}`] },
  { headings: ['Alumno'], cells: ([first, last]) => [`${last.toUpperCase()}, ${first}`] },
  { headings: ['Apellidos', 'Nombre'], cells: ([first, last]) => [last, first] },
  { headings: ['First name', 'Surname'], cells: (name) => name },
];

test('in any register, each student gets their own score, and no other figure', () => {
  const register = fc.record({
    rows: fc.shuffledSubarray(people, { minLength: 1 }),
    form: fc.constantFrom(...nameForms),
    heading: fc.constantFrom('Score', 'Nota', 'cells', 'Cells /20', 'Mark'),
    extras: fc.shuffledSubarray(['No.', 'Age', 'ID', 'Lab partner', '%', 'Year', 'Rank']),
    places: fc.tuple(fc.nat(7), fc.nat(7)),
    top: fc.constantFrom([], [['Biology 2B']], [['Cells'], []], [['Teacher', 'Ms Day', '2027']]),
    bottom: fc.constantFrom([], [[], ['Average', '11', '12']]),
    separator: fc.constantFrom('\t', ';', ','),
    mark: fc.constantFrom('.', ','),
  });
  fc.assert(
    fc.property(
      register,
      ({ rows, form, heading, extras, places, top, bottom, separator, mark }) => {
        const scoreOf = (person: string[]) => 2.5 * people.indexOf(person) + 2;
        const line = (name: string[], score: string, extra: (heading: string) => string) =>
          extras
            .map((of) => [extra(of)])
            .toSpliced(places[0], 0, name)
            .toSpliced(places[1], 0, [score])
            .flat();
        const grid = [
          ...top,
          line(form.headings, heading, (of) => of),
          ...rows.map((person, at) =>
            line(form.cells(person), String(scoreOf(person)).replace('.', mark), (of) =>
              of === 'Lab partner' ? 'Ben Cole' : String(at + 1),
            ),
          ),
          ...bottom,
        ];
        const text = grid
          .map((row) =>
            row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator),
          )
          .join('\r\n');
        const expected = rows
          .filter((person) => people.indexOf(person) < 5)
          .map((person) => `${person.join(' ')}, Cells: ${scoreOf(person)}`);
        expect(offered(previewOf(readPastedCells(text, biology)[0]!, 'Cells'))).toEqual(
          expected.sort(),
        );
      },
    ),
    { seed: 14, numRuns: 400 },
  );
});

test('any text at all gives a student at most one score in range for an assessment', () => {
  const piece = fc.constantFrom(
    'Ana Ruiz',
    'benny',
    'Name',
    'Cells',
    'Max',
    'Comment',
    '7',
    '25',
    '0,5',
    '%',
    '\t',
    '\t',
    '\n',
    ',',
    ';',
    '"',
    ' ',
    '/',
  );
  const unit = fc.oneof(
    { arbitrary: piece, weight: 8 },
    fc.string({ unit: 'binary', minLength: 1, maxLength: 2 }),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30, size: 'max' }),
      fc.constantFrom('Cells', undefined),
      (text, into) => {
        const scores = previewOf(pasted(`${text}x`), into).placements.filter(
          ({ after }) => 'score' in after,
        );
        expect(
          new Set(scores.map(({ studentId, assessment }) => studentId + assessment.id)).size,
        ).toBe(scores.length);
        expect(scores.filter(({ after }) => after.score! < 0 || after.score! > 20)).toEqual([]);
      },
    ),
    { seed: 14, numRuns: 500 },
  );
});

test.each([' ', '/', '"', 'a ', '7', '@'])('a vast cell of %j places nothing', (unit) => {
  expect(
    offered(previewOf(readPastedCells(`Kim\tx${unit.repeat(100_000)}x`, biology)[0]!, 'Cells')),
  ).toEqual([]);
});
