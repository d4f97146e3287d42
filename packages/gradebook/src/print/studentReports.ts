import { flagsIn, flagsOf, ruleOf } from '../key';
import { PAPERS } from '../options';
import type { GradeTable, Row } from '../table';
import { oneLine } from '../text';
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
  type Block,
  type Chapter,
  type PrintColumn,
  type Printout,
} from './printout';

const WIDTHS = { date: 70, figure: 62, maxKind: 100, maxNote: 124 };

/** What every report of a class has in common. */
interface Form extends LayoutOptions {
  table: GradeTable;
  /** One of each for every assessment. */
  dates: string[];
  days: string[];
  kinds: string[];
}

const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');
const withSign = (figure: string): string => (figure ? `${figure}%` : '–');

/** The first column takes the width that the others leave. */
function columnsOf(first: string, rest: PrintColumn[], { paper }: Form): PrintColumn[] {
  const width = rest.reduce((left, column) => left - column.width, contentWidth(PAPERS[paper]));
  return [{ heading: first, width, holds: 'text' }, ...rest];
}

function summary({ name, student, average, percents, term }: Row, form: Form): Block {
  const { table, labels, notation } = form;
  const { group } = table;
  const named = (label: string, value = ''): string => value && `${label}: ${oneLine(value)}`;
  const marked = percents.filter((percent) => percent !== null).length;
  const tiles = [{ label: labels.average, value: withSign(notation.percent(average)) }];
  if (term) {
    const label = term.grade ? labels.termPercent : labels.termGrade;
    tiles.push({ label, value: withSign(notation.percent(term.percent)) });
  } else {
    tiles.push({ label: labels.marked, value: `${marked} ${labels.of} ${percents.length}` });
  }
  if (term?.grade) {
    const label = joined(labels.termGrade, term.overridden ? labels.override : '');
    tiles.push({ label, value: oneLine(term.grade) });
  }
  return {
    type: 'tiles',
    lines: [
      { style: 'title', text: name },
      { style: 'subtitle', text: joined(labels.report, group.name, group.subject, group.term) },
      {
        style: 'note',
        text: joined(
          named(labels.teacher, group.teacherName),
          named(labels.studentNumber, student.studentNumber),
          scopeOf(table, form),
        ),
      },
    ],
    tiles,
  };
}

function marks(row: Row, form: Form): Block {
  const { table, labels, notation, dates, kinds } = form;
  const dropped = row.term?.parts.flatMap((part) => part.dropped ?? []) ?? [];
  const notes = row.grades.map((grade, index) =>
    [...flagsOf(grade), ...(dropped.includes(index) ? (['dropped'] as const) : [])]
      .map((flag) => labels[flag])
      .join(', '),
  );
  const scores = table.columns.map(({ assessment }, index) => {
    const score = notation.score(row.grades[index]?.score ?? null);
    return score && `${score} / ${notation.score(assessment.maxScore)}`;
  });
  const kind = table.grading?.method === 'categories' ? labels.category : labels.kind;
  const rest: PrintColumn[] = [
    {
      heading: kind,
      width: columnWidth([kind, ...new Set(kinds)], 50, WIDTHS.maxKind),
      holds: 'text',
    },
    { heading: labels.date, width: WIDTHS.date, holds: 'text' },
    { heading: labels.score, width: columnWidth(scores, 50, Infinity), holds: 'figure' },
    { heading: labels.percent, width: WIDTHS.figure, holds: 'average' },
  ];
  if (notes.some(Boolean)) {
    rest.push({
      heading: labels.note,
      width: columnWidth([labels.note, ...notes], 50, WIDTHS.maxNote),
      holds: 'text',
    });
  }
  const columns = columnsOf(labels.assessment, rest, form);
  const comments = row.grades.map((grade) =>
    form.includeComments && grade?.comment ? commentForPrint(grade.comment) : '',
  );
  const key = [...flagsIn([row]), ...(dropped.length > 0 ? (['dropped'] as const) : [])].map(
    (flag) => ruleOf(flag, labels),
  );
  return {
    type: 'table',
    lines: [
      { style: 'heading', text: labels.assessments },
      { style: 'note', text: [labels.reportLegend, ...key].join(' ') },
    ],
    caption: labels.assessments,
    columns,
    rows: table.columns.map(({ heading }, index) =>
      [
        heading,
        kinds[index] ?? '',
        dates[index] ?? '',
        scores[index] ?? '',
        notation.percent(row.percents[index] ?? null),
        notes[index] ?? '',
      ].slice(0, columns.length),
    ),
    notes: comments.some(Boolean) ? comments : undefined,
    total: [labels.average, '', '', '', notation.percent(row.average), ''].slice(0, columns.length),
  };
}

function breakdown({ term }: Row, form: Form): Block[] {
  const { table, labels, notation } = form;
  if (!term || !table.grading) return [];
  const byCategory = table.grading.method === 'categories';
  const points = term.parts.map(({ counted, earned, possible }) =>
    counted > 0 ? `${notation.score(earned)} / ${notation.score(possible)}` : '',
  );
  const figure = (heading: string): PrintColumn => ({
    heading,
    width: WIDTHS.figure,
    holds: 'figure',
  });
  const rest: PrintColumn[] = [
    ...(byCategory ? [figure(labels.weight), figure(labels.share)] : []),
    {
      heading: labels.points,
      width: columnWidth(points, WIDTHS.figure, Infinity),
      holds: 'figure',
    },
    { ...figure(labels.percent), holds: 'average' },
  ];
  const scale = table.grading.scale.map(({ label, from }) =>
    unbroken(`${oneLine(label)} ≥ ${notation.score(from)}%`),
  );
  const legend = [
    termLegend(table.grading, form),
    scale.length > 0 ? `${labels.scale}: ${scale.join('; ')}` : '',
  ];
  return [
    {
      type: 'table',
      lines: [
        { style: 'heading', text: labels.breakdown },
        { style: 'note', text: legend.join(' ').trim() },
      ],
      caption: labels.breakdown,
      columns: columnsOf(labels.category, rest, form),
      rows: term.parts.map(({ category, share, percent }, index) => [
        category ? oneLine(category.name) : labels.allWork,
        ...(category ? [notation.score(category.weight), withSign(notation.percent(share))] : []),
        points[index] ?? '',
        notation.percent(percent),
      ]),
      total: [labels.termPercent, ...rest.slice(1).map(() => ''), notation.percent(term.percent)],
    },
  ];
}

function chart({ percents }: Row, { labels, notation, days }: Form): Block[] {
  const bars = percents.flatMap((percent, index) =>
    percent === null
      ? []
      : { label: days[index] ?? '', percent, figure: notation.percent(percent) },
  );
  if (bars.length === 0) return [];
  const description = bars.map(({ label, figure }) => `${label}: ${figure}%`).join('; ');
  return [
    { type: 'chart', lines: [{ style: 'heading', text: labels.progress }], description, bars },
  ];
}

/** The comment and the signatures, so that no page holds the lines alone. */
function closing({ student }: Row, { labels, includeComments }: Form): Block {
  const comment = includeComments ? commentForPrint(student.termComment) : '';
  return {
    type: 'signatures',
    lines: comment
      ? [
          { style: 'heading', text: labels.teacherComment },
          { style: 'body', text: comment },
        ]
      : [],
    captions: [labels.teacher, labels.guardian, labels.date],
  };
}

/** A report for each student, which says nothing of the others: not even the class average. */
export function layOutReports(table: GradeTable, options: LayoutOptions): Printout {
  const { labels, notation } = options;
  const { group, columns } = table;
  const day = new Intl.DateTimeFormat(options.locale, {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const form: Form = {
    ...options,
    table,
    dates: columns.map(({ assessment }) => notation.date(assessment.date)),
    days: columns.map(({ assessment }) => day.format(new Date(assessment.date))),
    kinds: columns.map(({ assessment, category }) =>
      category ? oneLine(category.name) : labels[assessment.kind],
    ),
  };
  const report = (row: Row): Chapter => ({
    header: { left: table.schoolName || group.name, right: row.name },
    blocks: [
      summary(row, form),
      marks(row, form),
      ...breakdown(row, form),
      ...chart(row, form),
      closing(row, form),
    ],
  });
  return {
    title: joined(group.name, labels.report),
    footer: joined(group.name, notation.date(options.date)),
    page: PAPERS[options.paper],
    chapters: table.rows.map(report),
  };
}
