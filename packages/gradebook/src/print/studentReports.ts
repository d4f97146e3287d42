import { PAPERS } from '../options';
import type { GradeTable, Row } from '../table';
import { printable } from '../text';
import { columnWidth, commentForPrint, joined, scopeOf, type LayoutOptions } from './parts';
import { contentWidth, type PrintColumn, type Printout, type Section } from './printout';

const WIDTHS = { date: 70, kind: 60, percent: 60, comment: 140 };

function reportColumns(
  withComments: boolean,
  scoreWidth: number,
  { labels, paper }: LayoutOptions,
): PrintColumn[] {
  const rest: PrintColumn[] = [
    { heading: labels.kind, width: WIDTHS.kind, holds: 'text' },
    { heading: labels.date, width: WIDTHS.date, holds: 'text' },
    { heading: labels.score, width: scoreWidth, holds: 'figure' },
    { heading: labels.percent, width: WIDTHS.percent, holds: 'average' },
  ];
  if (withComments) rest.push({ heading: labels.comment, width: WIDTHS.comment, holds: 'text' });
  const width = rest.reduce((left, column) => left - column.width, contentWidth(PAPERS[paper]));
  return [{ heading: labels.assessment, width, holds: 'text' }, ...rest];
}

/** A page for each student, which says nothing of the others: not even the class average. */
export function layOutReports(table: GradeTable, options: LayoutOptions): Printout {
  const { labels, notation } = options;
  const { group } = table;
  const dates = table.columns.map(({ assessment }) => notation.date(assessment.date));
  const longestScores = table.columns.map(
    ({ assessment: { maxScore } }) => `${maxScore.toFixed(2)} / ${maxScore}`,
  );
  const scoreWidth = columnWidth(longestScores, 50, Infinity);
  const subtitle = joined(labels.report, group.name, group.subject, group.term);
  const note = joined(scopeOf(table, options), labels.reportLegend);

  const report = (row: Row, position: number): Section => {
    const comments = row.grades.map((grade) =>
      options.includeComments && grade?.comment ? commentForPrint(printable(grade.comment)) : '',
    );
    const columns = reportColumns(comments.some(Boolean), scoreWidth, options);
    const rows = table.columns.map(({ heading, assessment }, index) => {
      const score = notation.score(row.grades[index]?.score ?? null);
      return [
        heading,
        labels[assessment.kind],
        dates[index] ?? '',
        score && `${score} / ${notation.score(assessment.maxScore)}`,
        notation.percent(row.percents[index] ?? null),
        comments[index] ?? '',
      ].slice(0, columns.length);
    });
    return {
      startsPage: position > 0,
      lines: [
        { style: 'title', text: row.name },
        { style: 'subtitle', text: subtitle },
        { style: 'note', text: note },
      ],
      caption: row.name,
      columns,
      rows,
      total: [labels.average, '', '', '', notation.percent(row.average), ''].slice(
        0,
        columns.length,
      ),
    };
  };
  return {
    title: joined(group.name, labels.report),
    footer: joined(group.name, notation.date(options.date)),
    page: PAPERS[options.paper],
    sections: table.rows.map(report),
  };
}
