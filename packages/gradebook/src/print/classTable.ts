import { commentsIn } from '../comments';
import { PAPERS } from '../options';
import type { Column, GradeTable } from '../table';
import { textWidth } from './measure';
import { columnWidth, commentForPrint, joined, scopeOf, type LayoutOptions } from './parts';
import {
  contentWidth,
  TYPE,
  type Line,
  type PrintColumn,
  type Printout,
  type Section,
} from './printout';

/** Blocks with more rows than this start on a page of their own. */
const SHORT_TABLE = 12;
const HEADING_LINES = 4;
const ROOMY_COLUMN = 110;

const totalWidth = (columns: readonly PrintColumn[]): number =>
  columns.reduce((sum, { width }) => sum + width, 0);

function assessmentColumn({ heading, assessment }: Column, options: LayoutOptions): PrintColumn {
  const date = options.notation.date(assessment.date);
  const kind = options.labels[assessment.kind];
  const wrapped = Math.min(ROOMY_COLUMN, textWidth(heading, TYPE.cell.size) / HEADING_LINES);
  const least = Math.max(wrapped, 60);
  return {
    heading,
    detail: `${kind}\n${date}`,
    width: columnWidth([...heading.split(' '), kind], least, ROOMY_COLUMN),
    holds: 'figure',
  };
}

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
    width: Math.min(column.width + share, ROOMY_COLUMN),
  }));
  return [{ ...names, width: room - totalWidth(widened) }, ...widened];
}

function commentSections(table: GradeTable, room: number, options: LayoutOptions): Section[] {
  const { labels } = options;
  const remarks = options.includeComments ? commentsIn(table) : [];
  if (remarks.length === 0) return [];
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
      startsPage: false,
      lines: [{ style: 'heading', text: labels.comments }],
      caption: labels.comments,
      columns: [
        { heading: labels.student, width: names, holds: 'text' },
        { heading: labels.assessment, width: titles, holds: 'text' },
        { heading: labels.comment, width: room - names - titles, holds: 'text' },
      ],
      rows: remarks.map(({ name, column, comment }) => [
        name,
        column.heading,
        commentForPrint(comment),
      ]),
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
  const blocks = splitIntoBlocks(figures, room - names.width);

  const titleBlock: Line[] = [
    { style: 'title', text: group.name },
    {
      style: 'subtitle',
      text: joined(labels.grades, group.subject, group.term, scopeOf(table, options)),
    },
    { style: 'note', text: labels.tableLegend },
  ];
  const body = rows.map((row) => [...row.percents, row.average].map(notation.percent));
  const totals = [...columns.map(({ average }) => average), table.average].map(notation.percent);
  const sections = blocks.map(([start, end], index): Section => {
    const range = `${start + 1}–${Math.min(end, columns.length)} ${labels.of} ${columns.length}`;
    const caption = `${labels.assessments} ${range}`;
    const heading: Line[] = blocks.length > 1 ? [{ style: 'heading', text: caption }] : [];
    return {
      startsPage: index > 0 && rows.length > SHORT_TABLE,
      lines: index === 0 ? [...titleBlock, ...heading] : heading,
      caption: blocks.length > 1 ? caption : labels.grades,
      columns: fillWidth(names, figures.slice(start, end), room),
      rows: rows.map(({ name }, at) => [name].concat(body[at]?.slice(start, end) ?? [])),
      total: [labels.classAverage, ...totals.slice(start, end)],
    };
  });
  return {
    title: joined(group.name, labels.grades),
    footer: joined(group.name, notation.date(options.date)),
    page,
    sections: [...sections, ...commentSections(table, room, options)],
  };
}
