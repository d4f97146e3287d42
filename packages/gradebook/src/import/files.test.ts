import { utils, write, type BookType, type CellObject } from '@e965/xlsx';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import spanish from '../../../../apps/mobile/locales/es/grades';
import { exportClasses, exportOffice } from '../export';
import { notationFor } from '../notation';
import { buildTable, type GradeTable } from '../table';
import { gradebookOf, options, tableOf, weightedClass } from '../testing/gradebooks';
import { biology, idOf, offered, previewOf } from '../testing/imports';
import { findSheet } from './shortcuts';
import { readSheetFile } from './source';

async function previewFile(bytes: Uint8Array, table = biology, into?: string) {
  const sheet = findSheet(await readSheetFile(bytes, table), table, idOf(into, table));
  return sheet && previewOf(sheet, into, table);
}

const offeredBy = async (bytes: Uint8Array, table = biology, into?: string) => {
  const preview = await previewFile(bytes, table, into);
  return preview && offered(preview, table);
};

function workbookOf(
  tabs: Record<string, (string | number | CellObject)[][]>,
  bookType: BookType = 'xlsx',
) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(tabs))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return write(workbook, { type: 'buffer', bookType });
}

const csv = 'Nombre;Cells;Observación\r\nJosé Núñez;7,5;¡Qué año!\r\n';

test.each([
  ['UTF-8', Buffer.from(csv)],
  ['UTF-8 with a mark', Buffer.from(`\ufeff${csv}`)],
  ['Windows-1252', Buffer.from(csv, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${csv.replaceAll(';', '\t')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${csv}`, 'utf16le').swap16()],
])('reads a CSV file in %s', async (_, bytes) => {
  expect(await offeredBy(bytes)).toEqual([
    'José Núñez, Cells: 7.5',
    'José Núñez, Cells: ¡Qué año!',
  ]);
});

test.each(['xlsx', 'xls', 'ods'] as const)('reads %s', async (type) => {
  const bytes = workbookOf(
    {
      Marks: [
        ['Name', 'Cells'],
        ['José Núñez', 7.5],
      ],
    },
    type,
  );
  expect(await offeredBy(bytes)).toEqual(['José Núñez, Cells: 7.5']);
});

test('a cell’s format tells a percent or a date from a score', async () => {
  const rows = [
    ['Name', 'Cells'],
    ['Ana Ruiz', { t: 'n', v: 0.75, z: '0%' }],
    ['Ben Cole', { t: 'n', v: 7.1 + 0.2, z: '0', f: '7.1+0.2' }],
    ['Kim', { t: 'n', v: 12, z: 'd-mmm' }],
    ['José Núñez', { t: 'e', v: 0x07 }],
  ];
  expect(await offeredBy(workbookOf({ rows }))).toEqual([
    'Ana Ruiz, Cells: 15',
    'Ben Cole, Cells: 7.3',
  ]);
});

test('finds the tab that is about this class and work, and asks where two are', async () => {
  const marks = (heading: string, score: number) => [
    ['Name', heading],
    ['Kim', score],
  ];
  const byWork = workbookOf({
    Notes: [['Hello']],
    'Quiz 1': marks('Score', 1),
    Cells: marks('Score', 2),
  });
  expect(await offeredBy(byWork, biology, 'Cells')).toEqual(['Kim, Cells: 2']);
  const byClass = workbookOf({ Chemistry: marks('Cells', 1), 'Biology 2B': marks('Cells', 2) });
  expect(await offeredBy(byClass)).toEqual(['Kim, Cells: 2']);
  expect(
    await offeredBy(workbookOf({ Autumn: marks('Cells', 1), Spring: marks('Cells', 2) })),
  ).toBeUndefined();
});

test.each([
  ['empty', Buffer.from(' \n')],
  ['notASheet', Buffer.from('%PDF-1.7 …')],
  ['notASheet', Buffer.from('PK\x03\x04 cut short')],
  ['tooLarge', Buffer.alloc(5_000_001)],
  ['tooLarge', Buffer.from('Kim,1\n'.repeat(20_001))],
])('refuses a file as %s', async (reason, bytes) => {
  await expect(readSheetFile(bytes, biology)).rejects.toMatchObject({ reason });
});

describe('our own xlsx', () => {
  const notation = notationFor('en');
  const marksIn = ({ rows, columns }: GradeTable) =>
    rows
      .flatMap(({ name, grades }) =>
        grades.flatMap((grade, at) =>
          [notation.mark(grade), grade?.comment]
            .filter(Boolean)
            .map((text) => `${name}, ${columns[at]!.assessment.title}: ${text}`),
        ),
      )
      .sort();
  const without = (sketch, gone: object) =>
    buildTable({ ...gradebookOf(sketch), ...gone }, { locale: 'en', order: 'first' });
  const full = { ...options, includeComments: true, includeNumbers: true, includeEmails: true };

  test.each([
    ['English', full],
    ['Spanish', { ...full, locale: 'es', labels: spanish.file }],
  ])('comes back whole in %s, with its missing assessments', async (_, chosen) => {
    const table = tableOf(weightedClass);
    const { bytes } = await exportOffice(table, 'xlsx', chosen);
    expect(await readSheetFile(bytes, table)).toHaveLength(1);
    expect(await offeredBy(bytes, without(weightedClass, { grades: [] }))).toEqual(marksIn(table));
    expect(
      (await previewFile(bytes, table))!.placements.filter(({ effect }) => effect !== 'none'),
    ).toEqual([]);

    const { columns } = (await previewFile(
      bytes,
      without(weightedClass, { grades: [], assessments: [] }),
    ))!;
    expect(columns.filter(({ isMissing }) => isMissing).map(({ proposal }) => proposal)).toEqual(
      table.columns.map(({ assessment: { id, ...details }, category }) => ({
        ...details,
        categoryId: category!.id,
      })),
    );
  });

  test('gives each class its own marks from a workbook of several', async () => {
    const tables = ['Bio', 'Bio C', 'Biology with a very long name indeed'].map((group, score) =>
      tableOf({
        group,
        students: ['Kim'],
        assessments: [
          { title: 'Cells', maxScore: 5, marks: [{ score, late: score === 1, comment: group }] },
        ],
      }),
    );
    const { bytes } = await exportClasses(tables, full);
    for (const table of tables) expect(await offeredBy(bytes, table)).toEqual(marksIn(table));
  });

  test('comes back whole whatever its names and titles', async () => {
    const names = [
      'Ana',
      'Ana',
      'Ana Ruiz',
      'Ruiz Ana',
      'Max',
      'Cole, Ben',
      '007',
      '=1+1',
      '王芳',
      'Total',
      'Name',
      'M',
    ];
    const titles = [
      'Cells',
      'Cells',
      'Total',
      'Name',
      'Comments',
      'Quiz 1 (10)',
      '1',
      '50%',
      'Score',
      '🧬',
      'Age',
      'E-mail',
    ];
    const mark = fc.oneof(
      fc.constantFrom(null, { status: 'excused' }, { score: 0, status: 'missing' }, { late: true }),
      fc.record({
        score: fc.integer({ min: 0, max: 100 }).map((n) => n / 100),
        late: fc.boolean(),
        comment: fc.constantFrom('', 'a\nb', '12', 'Max'),
      }),
    );
    const sketch = fc.record({
      students: fc.shuffledSubarray(
        names.map((displayName, at) => ({ displayName, email: `s${at}@x.test` })),
        { minLength: 1 },
      ),
      titles: fc.shuffledSubarray(titles, { minLength: 1, maxLength: 5 }),
      marks: fc.array(mark, { minLength: 20, maxLength: 20 }),
    });
    await fc.assert(
      fc.asyncProperty(
        sketch,
        fc.constantFrom(options, full),
        async ({ students, titles, marks }, chosen) => {
          const assessments = titles.map((title, at) => ({
            title,
            maxScore: 20,
            marks: students.map((_, row) => marks[row + at]),
          }));
          const table = tableOf({ students, assessments });
          const { bytes } = await exportOffice(table, 'xlsx', { ...chosen, includeComments: true });
          expect(
            await offeredBy(bytes, without({ students, assessments }, { grades: [] })),
          ).toEqual(marksIn(table));
        },
      ),
      { seed: 14, numRuns: 60 },
    );
  });
});
