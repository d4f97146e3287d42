import { commentsIn } from '../comments';
import { flagsIn, ruleOf, shortKey } from '../key';
import { PAPERS } from '../options';
import type { Column, GradeTable, Row } from '../table';
import { oneLine } from '../text';
import { textWidth } from './measure';
import {
  columnWidth,
  commentForPrint,
  joined,
  scopeOf,
  termLegend,
  type LayoutOptions,
} from './parts';
import {
  contentWidth,
  TYPE,
  type Line,
  type PrintColumn,
  type Printout,
  type TableBlock,
} from './printout';

/** Blocks with more rows than this start on a page of their own, and the others stay whole. */
const SHORT_TABLE = 12;
const HEADING_LINES = 4;
const ROOMY_COLUMN = 110;

const totalWidth = (columns: readonly PrintColumn[]): number =>
  columns.reduce((sum, { width }) => sum + width, 0);

function figureColumn(heading: string, details: string[]): PrintColumn {
  const wrapped = Math.min(ROOMY_COLUMN, textWidth(heading, TYPE.cell.size) / HEADING_LINES);
  const words = [heading, ...details].flatMap((text) => text.split(' '));
  return {
    heading,
    detail: details.join('\n'),
    width: columnWidth(words, Math.max(wrapped, 60), ROOMY_COLUMN),
    holds: 'figure',
  };
}

const assessmentColumn = ({ heading, assessment }: Column, options: LayoutOptions): PrintColumn =>
  figureColumn(heading, [options.labels[assessment.kind], options.notation.date(assessment.date)]);

/** The indexes at which blocks start and end: as few blocks as fit, of about equal width. */
function splitIntoBlocks(columns: readonly PrintColumn[], room: number): [number, number][] {
  const pack = (limit: number): [number, number][] => {
    const blocks: [number, number][] = [];
    let used = Infinity;
    columns.forEach(({ width }, index) => {
      used += width;
      const current = blocks.at(-1);
      if (current && used <= limit) {
        current[1] = index + 1;
      } else {
        blocks.push([index, index + 1]);
        used = width;
      }
    });
    return blocks;
  };
  const fewest = pack(room).length;
  let limit = Math.min(room, totalWidth(columns) / fewest);
  while (pack(limit).length > fewest) limit = Math.min(room, limit + 10);
  return pack(limit);
}

/** Spreads spare room over the assessments, and gives what they cannot use to the names. */
function fillWidth(names: PrintColumn, figures: PrintColumn[], room: number): PrintColumn[] {
  const share = Math.floor((room - names.width - totalWidth(figures)) / figures.length);
  const widened = figures.map((column) => ({
    ...column,
    width: Math.max(column.width, Math.min(column.width + share, ROOMY_COLUMN)),
  }));
  return [{ ...names, width: room - totalWidth(widened) }, ...widened];
}

function commentBlocks(table: GradeTable, room: number, options: LayoutOptions): TableBlock[] {
  const { labels } = options;
  if (!options.includeComments) return [];
  const rows = table.rows.flatMap((row) =>
    [
      ...commentsIn({ ...table, rows: [row] }).map(({ column, comment }) => ({
        about: column.heading,
        comment,
      })),
      { about: labels.termComment, comment: row.student.termComment },
    ]
      .map(({ about, comment }) => [row.name, about, commentForPrint(comment)])
      .filter(([, , comment]) => comment),
  );
  if (rows.length === 0) return [];
  const names = columnWidth(
    table.rows.map(({ name }) => name),
    80,
    room / 4,
  );
  const titles = columnWidth(
    table.columns.map(({ heading }) => heading),
    80,
    room / 4,
  );
  return [
    {
      type: 'table',
      lines: [{ style: 'heading', text: labels.comments }],
      caption: labels.comments,
      columns: [
        { heading: labels.student, width: names, holds: 'text' },
        { heading: labels.assessment, width: titles, holds: 'text' },
        { heading: labels.comment, width: room - names - titles, holds: 'text' },
      ],
      rows,
    },
  ];
}

/** Figures beside the students' names, which may be too many for the width of a page. */
interface WideTable {
  isFirst?: boolean;
  names: PrintColumn;
  figures: PrintColumn[];
  cellsOf: (row: Row) => string[];
  totals: string[];
  /** The lines and the caption of the block that holds this range of figures. */
  head: (range: [number, number], isWhole: boolean) => Pick<TableBlock, 'lines' | 'caption'>;
}

function inBlocks(
  wide: WideTable,
  rows: Row[],
  room: number,
  { labels }: LayoutOptions,
): TableBlock[] {
  const { names, figures, totals } = wide;
  const body = rows.map(wide.cellsOf);
  return splitIntoBlocks(figures, room - names.width).map(([start, end], index, all) => ({
    type: 'table',
    ...wide.head([start, end], all.length === 1),
    continues: index > 0,
    startsPage: (index > 0 || !wide.isFirst) && rows.length > SHORT_TABLE,
    staysWhole: (index > 0 || !wide.isFirst) && rows.length <= SHORT_TABLE,
    columns: fillWidth(names, figures.slice(start, end), room),
    rows: rows.map(({ name }, at) => [name].concat(body[at]?.slice(start, end) ?? [])),
    total: [labels.classAverage, ...totals.slice(start, end)],
  }));
}

function termTable(table: GradeTable, names: PrintColumn, options: LayoutOptions): WideTable[] {
  const { labels, notation } = options;
  const { grading, rows } = table;
  if (!grading) return [];
  const categories = grading.method === 'categories' ? grading.categories : [];
  const gradeOf = ({ term }: Row): string =>
    oneLine(term?.grade ?? '') + (term?.overridden ? ' *' : '');
  const grades = rows.map(gradeOf);
  const legend = [
    termLegend(grading, options),
    rows.some(({ term }) => term?.overridden) ? `* ${labels.override}.` : '',
  ];
  const gradeColumn: PrintColumn = {
    heading: labels.grade,
    width: columnWidth([labels.grade, ...grades], 50, ROOMY_COLUMN),
    holds: 'text',
  };
  return [
    {
      names,
      figures: [
        ...categories.map(({ name, weight, dropLowest }) =>
          figureColumn(oneLine(name), [
            `${labels.weight} ${notation.score(weight)}`,
            ...(dropLowest ? [labels.lowestDropped] : []),
          ]),
        ),
        { ...figureColumn(labels.termPercent, []), holds: 'average' },
        ...(grades.some(Boolean) ? [gradeColumn] : []),
      ],
      cellsOf: (row) => [
        ...categories.map((_, index) => notation.percent(row.term?.parts[index]?.percent ?? null)),
        notation.percent(row.term?.percent ?? null),
        gradeOf(row),
      ],
      totals: [...categories.map(() => ''), notation.percent(table.termAverage), ''],
      head: () => ({
        caption: labels.termGrades,
        lines: [
          { style: 'heading', text: labels.termGrades },
          { style: 'note', text: legend.join(' ').trim() },
        ],
      }),
    },
  ];
}

/** The class in one table: upright if it fits, else landscape, in blocks that repeat the names. */
export function layOutClass(table: GradeTable, options: LayoutOptions): Printout {
  const { labels, notation } = options;
  const { group, rows, columns } = table;
  const names: PrintColumn = {
    heading: labels.student,
    width: columnWidth([labels.classAverage, ...rows.map(({ name }) => name)], 80, 170),
    holds: 'text',
  };
  const figures: PrintColumn[] = [
    ...columns.map((column) => assessmentColumn(column, options)),
    { heading: labels.average, width: columnWidth([labels.average], 50, 80), holds: 'average' },
  ];

  const paper = PAPERS[options.paper];
  const fitsUpright = totalWidth([names, ...figures]) <= contentWidth(paper);
  const page = fitsUpright ? paper : { width: paper.height, height: paper.width };
  const room = contentWidth(page);

  const flags = flagsIn(rows);
  const key = flags.map((flag) => `${notation.codes[flag]} = ${ruleOf(flag, labels)}`);
  const titleBlock: Line[] = [
    { style: 'title', text: group.name },
    {
      style: 'subtitle',
      text: joined(labels.grades, group.subject, group.term, scopeOf(table, options)),
    },
    { style: 'note', text: [labels.tableLegend, ...key].join(' ') },
  ];
  const grades: WideTable = {
    isFirst: true,
    names,
    figures,
    cellsOf: (row) =>
      row.percents
        .map((percent, index) => notation.markedPercent(percent, row.grades[index]))
        .concat(notation.percent(row.average)),
    totals: [...columns.map(({ average }) => average), table.average].map(notation.percent),
    head: ([start, end], isWhole) => {
      if (isWhole) return { lines: titleBlock, caption: labels.grades };
      const range = `${start + 1}–${Math.min(end, columns.length)} ${labels.of} ${columns.length}`;
      const caption = start < columns.length ? `${labels.assessments} ${range}` : labels.average;
      return {
        lines: [...(start === 0 ? titleBlock : []), { style: 'heading', text: caption }],
        caption,
      };
    },
  };
  const blocks = [grades, ...termTable(table, names, options)].flatMap((wide) =>
    inBlocks(wide, rows, room, options),
  );
  const letterhead = table.schoolName && { left: table.schoolName, right: group.teacherName ?? '' };
  return {
    title: joined(group.name, labels.grades),
    footer: joined(
      group.name,
      notation.date(options.date),
      shortKey(flags, notation.codes, labels),
    ),
    page,
    chapters: [
      {
        header: letterhead || undefined,
        blocks: [...blocks, ...commentBlocks(table, room, options)],
      },
    ],
  };
}
