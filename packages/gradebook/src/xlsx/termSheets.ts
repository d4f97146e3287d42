import type { Row } from '../table';
import type { TermPart } from '../term';
import { oneLine, printable } from '../text';
import type { ClassBook } from './classBook';
import { fromTenths, percentFormula, rangeOf } from './formulas';
import {
  columnName,
  figureColumn,
  textColumn,
  type Cell,
  type Formula,
  type Sheet,
  type SheetColumn,
} from './sheet';

/** A column, with what it holds for each student. */
interface Field extends SheetColumn {
  of: (row: Row, position: number) => Cell;
}

/** A category or, by points, all the work. */
interface Pool {
  /** The position of its part in a student's term. */
  index: number;
  name: string;
  dropLowest: boolean;
  /** The column that its name heads. Absent by points. */
  column?: string;
}

const WEIGHT_ROW = 2;

/** The steps from a student's marks to their points in one pool. The last two are earned and possible. */
function workingsOf(book: ClassBook, pool: Pool, finders: number, start: number): Field[] {
  const { table, names, labels, rowsOn } = book;
  const across: [number, number] = [1, table.columns.length];
  const maxima = rangeOf(names.scores, across, [2, 2]);
  const marksOn = (sheet: 'scores' | 'grades', column: number) => (row: number) =>
    `INDEX(${rangeOf(names[sheet], across, rowsOn[sheet])},$${columnName(column)}${row},0)`;
  const scores = marksOn('scores', finders);
  const percents = marksOn('grades', finders + 1);
  const inPool = pool.column
    ? `(${rangeOf(names.scores, across, [3, 3])}=$${pool.column}$1)`
    : `(${maxima}>0)`;
  const marked = (row: number): string => `${inPool}*ISNUMBER(${percents(row)})`;
  const own = (offset: number, row: number): string => `$${columnName(start + offset)}${row}`;
  const isLowest = (row: number): string => `${inPool}*(${percents(row)}=${own(0, row)})`;
  const field = (
    heading: string,
    formula: Formula,
    of: (part: TermPart, row: Row) => Cell,
  ): Field => ({
    ...figureColumn(`${pool.name}: ${heading}`, 'number', formula),
    isFolded: true,
    of: (row) => {
      const part = row.term?.parts[pool.index];
      return part ? of(part, row) : null;
    },
  });

  // The lowest percent, the largest maximum among those, and then the lowest score: as `lowestOf`.
  const dropped = [
    field(
      `${labels.dropped} %`,
      (row) => `IF(SUM(${marked(row)})>1,MIN(IF(${marked(row)},${percents(row)})),"")`,
      ({ dropped = -1 }, row) => row.percents[dropped] ?? null,
    ),
    field(
      `${labels.dropped} (${labels.maximum})`,
      (row) => `IF(${own(0, row)}="",0,MAX(IF(${isLowest(row)},${maxima})))`,
      ({ dropped = -1 }) => table.columns[dropped]?.assessment.maxScore ?? 0,
    ),
    field(
      `${labels.dropped} (${labels.score})`,
      (row) =>
        `MIN(IF(${isLowest(row)}*(${maxima}=${own(1, row)}),IF(ISNUMBER(${scores(row)}),${scores(row)},0)))`,
      ({ dropped = -1 }, row) => row.grades[dropped]?.score ?? 0,
    ),
  ].map((step) => ({ ...step, isArray: true }));
  const less = (offset: number, row: number): string =>
    pool.dropLowest ? `-${own(offset, row)}` : '';
  return [
    ...(pool.dropLowest ? dropped : []),
    field(
      labels.points,
      (row) => `ROUND(SUMPRODUCT(--${inPool},${scores(row)})${less(2, row)},2)`,
      ({ earned }) => earned,
    ),
    field(
      labels.possible,
      (row) => `ROUND(SUMPRODUCT(${marked(row)}*${maxima})${less(1, row)},2)`,
      ({ possible }) => possible,
    ),
  ];
}

/** The grade that the scale gives the percent in this column, unless the teacher sets one beside it. */
function gradeFields({ table, names, labels }: ClassBook, percentColumn: number): Field[] {
  const steps = table.grading?.scale.length ?? 0;
  if (steps === 0 && !table.rows.some(({ term }) => term?.overridden)) return [];
  const scale = (column: number): string => rangeOf(names.scale, [column, column], [2, steps + 1]);
  const grade: Formula = (row) => {
    const [percent, override] = [0, 2].map((offset) => columnName(percentColumn + offset) + row);
    const label = `IF(${percent}="","",INDEX(${scale(0)},1+SUMPRODUCT(--(${scale(1)}>${percent}))))`;
    return `IF(${override}="",${steps > 0 ? label : '""'},${override})`;
  };
  const gradeOf = ({ term }: Row): string => oneLine(term?.grade ?? '');
  const { width } = textColumn(labels.grade, table.rows.map(gradeOf));
  return [
    { ...figureColumn(labels.grade, 'grade', grade), width, of: gradeOf },
    {
      ...figureColumn(labels.override, 'text'),
      width,
      of: (row) => (row.term?.overridden ? gradeOf(row) : null),
    },
  ];
}

function commentFields({ table, labels, includeComments }: ClassBook): Field[] {
  const of = ({ student }: Row): Cell => printable(student.termComment ?? '') || null;
  return includeComments && table.rows.some(of)
    ? [{ heading: labels.termComment, width: 280, style: 'text', of }]
    : [];
}

/** Where the term sheet has the categories, from 0. The term percent follows them. */
export function termColumnsOf({ table: { grading }, details }: ClassBook): {
  first: number;
  percent: number;
  top: number;
} {
  const first = 1 + details.columns.length;
  const categories = grading?.method === 'categories' ? grading.categories : [];
  const drops =
    grading?.method === 'points'
      ? grading.dropLowest
      : categories.some(({ dropLowest }) => dropLowest);
  return {
    first,
    percent: first + categories.length,
    top: 2 + Number(categories.length > 0) + Number(drops),
  };
}

/** Names, categories under their weights, the term grade, and then its workings, folded away. */
export function termSheets(book: ClassBook): Sheet[] {
  const { table, names, labels, details } = book;
  const { grading } = table;
  if (!grading) return [];
  const { first, percent } = termColumnsOf(book);
  const categories = grading.method === 'categories' ? grading.categories : [];
  const pools: Pool[] =
    grading.method === 'categories'
      ? categories.map(({ name, dropLowest }, index) => ({
          index,
          name: oneLine(name),
          dropLowest,
          column: columnName(first + index),
        }))
      : [{ index: 0, name: labels.allWork, dropLowest: grading.dropLowest }];

  const afterPercent = [...gradeFields(book, percent), ...commentFields(book)];
  const finders = percent + 1 + afterPercent.length;
  const workings = (['scores', 'grades'] as const).map((sheet): Field => ({
    ...figureColumn(`${labels[sheet]}: ${labels.row}`, 'number', (row) => book.findOn(sheet, row)),
    isFolded: true,
    of: (_, position) => position + 1,
  }));
  const sums = pools.map((pool) => {
    const end =
      finders + workings.push(...workingsOf(book, pool, finders, finders + workings.length));
    return { pool, earned: `$${columnName(end - 2)}`, possible: `$${columnName(end - 1)}` };
  });

  const poolPercents = sums.map(({ pool, earned, possible }): Field => ({
    ...figureColumn(
      pool.name,
      'percent',
      (row) => `IF(${possible}${row}=0,"",${percentFormula(earned + row, possible + row)})`,
    ),
    of: ({ term }) => term?.parts[pool.index]?.percent ?? null,
  }));
  // From each category's points, not its rounded percent. One without marks has no weight.
  const weighted: Formula = (row) => {
    const parts = sums.map(({ pool, earned, possible }) => {
      const weight = `$${pool.column}$${WEIGHT_ROW}`;
      return {
        weight: `${weight}*(${possible}${row}>0)`,
        part: `IF(${possible}${row}=0,0,${weight}*${earned}${row}/${possible}${row})`,
      };
    });
    const weights = parts.map(({ weight }) => weight).join('+');
    return `IF(${weights}=0,"",${fromTenths(`(${parts.map(({ part }) => part).join('+')})/(${weights})*1000`)})`;
  };
  const termFormula = categories.length > 0 ? weighted : poolPercents[0]?.formula;
  const fields: Field[] = [
    ...(categories.length > 0 ? poolPercents : []),
    {
      ...figureColumn(labels.termPercent, 'average', termFormula),
      of: ({ term }) => term?.percent ?? null,
    },
    ...afterPercent,
    ...workings,
  ];

  const subheader = (label: string, cells: Cell[]): Cell[][] =>
    cells.some((cell) => cell !== null)
      ? [[label, ...details.columns.map(() => null), ...cells]]
      : [];
  const termSheet: Sheet = {
    name: names.termGrades,
    title: table.group.name,
    sortable: true,
    columns: [book.students, ...details.columns, ...fields],
    subheaders: [
      ...subheader(
        labels.weight,
        categories.map(({ weight }) => weight),
      ),
      ...subheader(
        labels.rule,
        pools.map(({ dropLowest }) => (dropLowest ? labels.lowestDropped : null)),
      ),
    ],
    rows: table.rows.map((row, position) => [
      row.name,
      ...details.of(row),
      ...fields.map(({ of }) => of(row, position)),
    ]),
  };
  const scaleSheet: Sheet = {
    name: names.scale,
    title: table.group.name,
    columns: [
      textColumn(
        labels.grade,
        grading.scale.map(({ label }) => label),
      ),
      figureColumn(`${labels.from} %`, 'percent'),
    ],
    rows: grading.scale.map(({ label, from }) => [oneLine(label), from]),
  };
  return [termSheet, scaleSheet];
}
