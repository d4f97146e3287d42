import type { Labels } from '../labels';
import { notationFor, type MarkCodes } from '../notation';
import type { ExportOptions } from '../options';
import type { GradeTable, Row } from '../table';
import { oneLine } from '../text';
import { rangeOf, studentFinder } from './formulas';
import { textColumn, type SheetColumn, type Value } from './sheet';

const SHEETS = [
  'grades',
  'scores',
  'termGrades',
  'scale',
  'lateWork',
  'comments',
  'statistics',
] as const;
/** In UTF-16 units. */
const MAX_SHEET_NAME = 31;
/** What Excel refuses in a sheet's name, or would read as an escape. */
const ILLEGAL = /[\\/?*[\]:'_]/g;

export type SheetNames = Record<(typeof SHEETS)[number], string>;

/** One class's share of a workbook: its sheets' names, and where formulas find things on them. */
export interface ClassBook {
  table: GradeTable;
  labels: Labels;
  codes: MarkCodes;
  includeComments: boolean;
  names: SheetNames;
  /** The column of names that starts each sheet of students. */
  students: SheetColumn;
  /** The student numbers and e-mail addresses that were asked for. */
  details: { columns: SheetColumn[]; of: (row: Row) => Value[] };
  /** The first and last row of students. */
  rowsOn: Record<'grades' | 'scores', [number, number]>;
  /** The position, among the students of that sheet, of the one named in this row of another. */
  findOn: (sheet: 'grades' | 'scores', row: number) => string;
}

/** Keeps both ends, since classes tend to differ in their last letters. */
function shortened(name: string, length: number): string {
  const characters = [...name];
  let text = name;
  while (text.length > length) {
    characters.splice(Math.floor(characters.length / 2), 1);
    const middle = Math.ceil(characters.length / 2);
    text = `${characters.slice(0, middle).join('')}…${characters.slice(middle).join('')}`;
  }
  return text;
}

/** What starts the names of each class's sheets. A workbook of one class needs nothing. */
function prefixesOf(tables: readonly GradeTable[], labels: Labels): string[] {
  if (tables.length === 1) return [''];
  const room = MAX_SHEET_NAME - 1 - Math.max(...SHEETS.map((sheet) => labels[sheet].length));
  const taken = new Set<string>();
  return tables.map(({ group }) => {
    const name = oneLine(group.name.replace(ILLEGAL, ' '));
    let prefix = shortened(name, room);
    for (let copy = 2; taken.has(prefix.toUpperCase()); copy++) {
      prefix = `${shortened(name, room - ` (${copy})`.length)} (${copy})`;
    }
    taken.add(prefix.toUpperCase());
    return prefix;
  });
}

function detailsOf({ rows }: GradeTable, options: ExportOptions): ClassBook['details'] {
  const fields = (['studentNumber', 'email'] as const).filter((field) =>
    field === 'email' ? options.includeEmails : options.includeNumbers,
  );
  const read = ({ student }: Row, field: (typeof fields)[number]): string =>
    oneLine(student[field] ?? '');
  return {
    columns: fields.map((field) =>
      textColumn(
        options.labels[field],
        rows.map((row) => read(row, field)),
      ),
    ),
    of: (row) => fields.map((field) => read(row, field) || null),
  };
}

export function classBooksOf(tables: readonly GradeTable[], options: ExportOptions): ClassBook[] {
  const { labels, includeComments } = options;
  const { codes } = notationFor(options.locale);
  const prefixes = prefixesOf(tables, labels);
  return tables.map((table, index) => {
    const names = Object.fromEntries(
      SHEETS.map((sheet) => [sheet, `${prefixes[index]} ${labels[sheet]}`.trim()]),
    ) as SheetNames;
    const students = table.rows.map(({ name }) => name);
    const below = (headerRows: number): [number, number] => [
      headerRows + 1,
      headerRows + students.length,
    ];
    const rowsOn = {
      grades: below(1),
      scores: below(table.grading?.method === 'categories' ? 3 : 2),
    };
    const find = studentFinder(students);
    return {
      table,
      labels,
      codes,
      includeComments,
      names,
      students: textColumn(labels.student, students),
      details: detailsOf(table, options),
      rowsOn,
      findOn: (sheet, row) => find(rangeOf(names[sheet], [0, 0], rowsOn[sheet]), row),
    };
  });
}
