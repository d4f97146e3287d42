import { commentsIn } from '../comments';
import type { Grade } from '../gradebook';
import { FLAGS, ruleOf } from '../key';
import { notationFor } from '../notation';
import type { ExportOptions } from '../options';
import { statisticsOf, type Statistics } from '../statistics';
import type { Column, GradeTable } from '../table';
import { oneLine } from '../text';
import { classBooksOf, type ClassBook } from './classBook';
import { meanFormula, percentFormula, rangeOf, unlessEmpty } from './formulas';
import {
  columnName,
  figureColumn,
  textColumn,
  type Cell,
  type Formula,
  type Sheet,
  type SheetColumn,
  type Validation,
} from './sheet';
import type { StyleName } from './styles';
import { termColumnsOf, termSheets } from './termSheets';

const DAY = 86_400_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const serialDate = (isoDate: string): number => (Date.parse(isoDate) - EXCEL_EPOCH) / DAY;

function flaggedStyle({ status, late }: Grade): StyleName | undefined {
  if (status) return late ? `${status}Late` : status;
  return late ? 'late' : undefined;
}

/** The table that the other formats print. Each of its figures is worked out from the scores. */
function gradesSheet(book: ClassBook): Sheet {
  const { table, names, labels, codes, details } = book;
  const [top, bottom] = book.rowsOn.scores;
  const percent: Formula = (row, column) => {
    const scores = `'${names.scores}'!${column}`;
    const score = `INDEX(${scores}$${top}:${column}$${bottom},${book.findOn('scores', row)})`;
    return `IF(ISNUMBER(${score}),${percentFormula(score, `${scores}$2`)},IF(${score}="${codes.missing}",0,""))`;
  };
  const last = columnName(table.columns.length);
  return {
    name: names.grades,
    title: table.group.name,
    sortable: true,
    columns: [
      book.students,
      ...table.columns.map(({ heading }) => figureColumn(heading, 'percent', percent)),
      figureColumn(labels.average, 'average', (row) => meanFormula(`B${row}:${last}${row}`)),
      ...details.columns,
    ],
    rows: table.rows.map((row) => {
      const percents = row.percents.map((value, index): Cell => {
        const grade = row.grades[index];
        return grade?.status || grade?.late ? { value, style: flaggedStyle(grade) } : value;
      });
      return [row.name as Cell].concat(percents, row.average, details.of(row));
    }),
  };
}

function scoreValidations(book: ClassBook): Validation[] {
  const { table, names, labels, codes } = book;
  const [top, bottom] = book.rowsOn.scores;
  const last = columnName(table.columns.length);
  const cell = `B${top}`;
  const scores: Validation = {
    range: `${cell}:${last}${bottom}`,
    type: 'custom',
    formula: `OR(AND(ISNUMBER(${cell}),${cell}>=0,${cell}<=B$2),${cell}="${codes.excused}",${cell}="${codes.missing}")`,
    message: `${labels.scoreRefused} ${codes.excused}, ${codes.missing}`,
  };
  if (table.grading?.method !== 'categories') return [scores];
  const { first, percent } = termColumnsOf(book);
  const categories = rangeOf(names.termGrades, [first, percent - 1], [1, 1]);
  return [scores, { range: `B3:${last}3`, type: 'list', formula: categories }];
}

function scoresSheet(book: ClassBook): Sheet {
  const { table, names, labels, codes, details } = book;
  const scoreCell = (grade: Grade | undefined): Cell => {
    if (!grade?.status && !grade?.late) return grade?.score ?? null;
    const value = grade.status ? codes[grade.status] : grade.score;
    return { value, style: grade.late ? 'lateScore' : 'code' };
  };
  const categories = [
    labels.category,
    ...table.columns.map(({ category }) => oneLine(category?.name ?? '')),
  ];
  return {
    name: names.scores,
    title: table.group.name,
    sortable: true,
    columns: [
      book.students,
      ...table.columns.map(({ heading }) => figureColumn(heading, 'number')),
      ...details.columns,
    ],
    subheaders: [
      [labels.maximum, ...table.columns.map(({ assessment }) => assessment.maxScore)],
      ...(table.grading?.method === 'categories' ? [categories] : []),
    ],
    rows: table.rows.map((row) =>
      [row.name as Cell].concat(row.grades.map(scoreCell), details.of(row)),
    ),
    validations: scoreValidations(book),
  };
}

function assessmentNames({ table, labels }: ClassBook, maxWidth?: number): SheetColumn {
  return textColumn(
    labels.assessment,
    [labels.classAverage, ...table.columns.map(({ heading }) => heading)],
    maxWidth,
  );
}

/** Late work and comments, each with a row for a mark. */
function listSheets(book: ClassBook): Sheet[] {
  const { table, names, labels } = book;
  const sheet = { title: table.group.name, sortable: true };
  const columns = [
    { ...book.students, width: Math.min(book.students.width, 170) },
    assessmentNames(book, 170),
    figureColumn(labels.date, 'date'),
  ];
  const start = (name: string, { heading, assessment }: Column): Cell[] => [
    name,
    heading,
    serialDate(assessment.date),
  ];
  const late = table.rows.flatMap(({ name, grades }) =>
    table.columns.filter((_, index) => grades[index]?.late).map((column) => start(name, column)),
  );
  const remarks = book.includeComments ? commentsIn(table) : [];
  return [
    { ...sheet, name: names.lateWork, columns, rows: late },
    {
      ...sheet,
      name: names.comments,
      columns: [...columns, { heading: labels.comment, width: 320, style: 'text' }],
      rows: remarks.map(({ name, column, comment }) => [...start(name, column), comment]),
    },
  ];
}

const measuresOf = (range: string, figures: Statistics): Cell[] => [
  { value: figures.marked, formula: `COUNT(${range})` },
  { value: figures.average, formula: meanFormula(range) },
  { value: figures.median, formula: meanFormula(range, 'MEDIAN') },
  { value: figures.lowest, formula: unlessEmpty(range, `MIN(${range})`) },
  { value: figures.highest, formula: unlessEmpty(range, `MAX(${range})`) },
];

function statisticsSheet(book: ClassBook): Sheet {
  const { table, names, labels } = book;
  const { columns, rows } = table;
  const onGrades = (column: number): string =>
    rangeOf(names.grades, [column, column], book.rowsOn.grades);
  const { percent, top } = termColumnsOf(book);
  const terms = rangeOf(names.termGrades, [percent, percent], [top, top + rows.length - 1]);
  const total = (label: string, range: string, percents: (number | null)[]): Cell[] => [
    label,
    null,
    null,
    null,
    ...measuresOf(range, statisticsOf(percents)),
  ];
  return {
    name: names.statistics,
    title: table.group.name,
    columns: [
      assessmentNames(book),
      textColumn(labels.kind, [labels.homework, labels.quiz]),
      figureColumn(labels.date, 'date'),
      figureColumn(labels.maximum, 'number'),
      figureColumn(labels.marked, 'number'),
      ...[labels.average, labels.median, labels.lowest, labels.highest].map((measure) =>
        figureColumn(`${measure} %`, 'percent'),
      ),
    ],
    rows: columns.map((column, index) => [
      column.heading,
      labels[column.assessment.kind],
      serialDate(column.assessment.date),
      {
        value: column.assessment.maxScore,
        formula: `'${names.scores}'!$${columnName(index + 1)}$2`,
      },
      ...measuresOf(onGrades(index + 1), column),
    ]),
    totals: [
      total(
        labels.classAverage,
        onGrades(columns.length + 1),
        rows.map(({ average }) => average),
      ),
      ...(table.grading
        ? [
            total(
              labels.termPercent,
              terms,
              rows.map(({ term }) => term?.percent ?? null),
            ),
          ]
        : []),
    ],
  };
}

function keySheet(tables: readonly GradeTable[], { labels, locale }: ExportOptions): Sheet {
  const { codes } = notationFor(locale);
  const uses = (method: string): boolean =>
    tables.some(({ grading }) => grading?.method === method);
  const rows: [string, string][] = [
    ...FLAGS.map((flag): [string, string] => [codes[flag], ruleOf(flag, labels)]),
    [labels.grades, labels.tableLegend],
    [labels.scores, labels.scoresHelp],
  ];
  if (uses('points')) rows.push([labels.termGrades, labels.pointsLegend]);
  if (uses('categories'))
    rows.push([labels.termGrades, `${labels.categoriesLegend} ${labels.termHelp}`]);
  return {
    name: labels.key,
    title: labels.grades,
    columns: [
      textColumn(
        labels.item,
        rows.map(([item]) => item),
      ),
      { heading: labels.meaning, width: 400, style: 'text' },
    ],
    rows,
  };
}

/** Each class's sheets in turn, its table first, and one key for all. */
export function sheetsOf(tables: readonly GradeTable[], options: ExportOptions): Sheet[] {
  const sheets = classBooksOf(tables, options).flatMap((book) => [
    gradesSheet(book),
    scoresSheet(book),
    ...termSheets(book),
    ...listSheets(book),
    statisticsSheet(book),
  ]);
  return [...sheets.filter(({ rows }) => rows.length > 0), keySheet(tables, options)];
}
