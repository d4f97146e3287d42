import { commentsIn } from '../comments';
import type { Labels } from '../labels';
import type { ExportOptions } from '../options';
import { clamp, textWidth, widest } from '../print/measure';
import type { GradeTable } from '../table';
import { FONT_SIZE, type StyleName } from './styles';
import { columnName, type Sheet, type SheetColumn } from './worksheet';

const CELL_INSET = 8;
const INDENT = 8;
const DAY = 86_400_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const serialDate = (isoDate: string): number => (Date.parse(isoDate) - EXCEL_EPOCH) / DAY;

function textColumn(heading: string, texts: string[], most = 240): SheetColumn {
  const width = clamp(widest([heading, ...texts], FONT_SIZE) + CELL_INSET + INDENT, 80, most);
  return { heading, width, style: 'text' };
}

/** Wide enough for the heading's longest word, and for all of it in two or three lines. */
function figureColumn(heading: string, style: StyleName): SheetColumn {
  const needed = Math.max(
    widest(heading.split(' '), FONT_SIZE),
    textWidth(heading, FONT_SIZE) / 2.5,
  );
  return { heading, width: clamp(needed + CELL_INSET, 64, 140), style };
}

function studentColumns(
  { rows, columns }: GradeTable,
  labels: Labels,
  style: StyleName,
): SheetColumn[] {
  return [
    textColumn(
      labels.student,
      rows.map(({ name }) => name),
    ),
    ...columns.map(({ heading }) => figureColumn(heading, style)),
  ];
}

/** Rounds in tenths, where a half is exact, after clearing the binary noise from the mean. */
const averageFormula = (range: string): string =>
  `IF(COUNT(${range})=0,"",ROUND(ROUND(AVERAGE(${range})*10,6),0)/10)`;

function gradesSheet(table: GradeTable, labels: Labels): Sheet {
  const last = columnName(table.columns.length);
  return {
    name: labels.grades,
    columns: [...studentColumns(table, labels, 'percent'), figureColumn(labels.average, 'average')],
    rows: table.rows.map(({ name, percents, average }, index) => [
      name,
      ...percents,
      { formula: averageFormula(`B${index + 2}:${last}${index + 2}`), value: average },
    ]),
  };
}

function scoresSheet(table: GradeTable, labels: Labels): Sheet {
  return {
    name: labels.scores,
    columns: studentColumns(table, labels, 'number'),
    subheader: [labels.maximum, ...table.columns.map(({ assessment }) => assessment.maxScore)],
    rows: table.rows.map(({ name, grades }) => [
      name,
      ...grades.map((grade) => grade?.score ?? null),
    ]),
  };
}

function commentsSheet(table: GradeTable, labels: Labels): Sheet {
  return {
    name: labels.comments,
    columns: [
      textColumn(
        labels.student,
        table.rows.map(({ name }) => name),
        170,
      ),
      textColumn(
        labels.assessment,
        table.columns.map(({ heading }) => heading),
        170,
      ),
      figureColumn(labels.date, 'date'),
      { heading: labels.comment, width: 320, style: 'text' },
    ],
    rows: commentsIn(table).map(({ name, column, comment }) => [
      name,
      column.heading,
      serialDate(column.assessment.date),
      comment,
    ]),
  };
}

function statisticsSheet({ columns }: GradeTable, labels: Labels): Sheet {
  const measures = ['average', 'median', 'lowest', 'highest'] as const;
  return {
    name: labels.statistics,
    columns: [
      textColumn(
        labels.assessment,
        columns.map(({ heading }) => heading),
      ),
      textColumn(labels.kind, [labels.homework, labels.quiz]),
      figureColumn(labels.date, 'date'),
      figureColumn(labels.maximum, 'number'),
      figureColumn(labels.marked, 'number'),
      ...measures.map((measure) => figureColumn(`${labels[measure]} %`, 'percent')),
    ],
    rows: columns.map((column) => [
      column.heading,
      labels[column.assessment.kind],
      serialDate(column.assessment.date),
      column.assessment.maxScore,
      column.marked,
      ...measures.map((measure) => column[measure]),
    ]),
  };
}

export function sheetsOf(table: GradeTable, { labels, includeComments }: ExportOptions): Sheet[] {
  return [
    gradesSheet(table, labels),
    scoresSheet(table, labels),
    ...(includeComments ? [commentsSheet(table, labels)] : []),
    statisticsSheet(table, labels),
  ].filter(({ rows }) => rows.length > 0);
}
