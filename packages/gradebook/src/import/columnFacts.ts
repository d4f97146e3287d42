import type { Column } from '../table';
import { isBlank, isFigure, isMark, numberIn } from './cells';
import type { Heading, HeadingReader } from './headings';
import { columnOf, type Sheet } from './sheet';
import type { RowKind, Structure } from './structure';
import type { Term } from './vocabulary';

/** What the rows around the students say about one column, and what it holds. */
export interface ColumnFacts extends Heading {
  /** Whether anything stands over it. */
  isHeaded: boolean;
  /** Its filled cells in the students' rows. */
  cells: string[];
  holdsFigures: boolean;
  /** Each row has a maximum of its own. */
  maximaVary?: boolean;
  kind: string;
  category: string;
}

/** Headings that say "score" without saying of what, the surest first. */
export const SCORE_TERMS: (Term | undefined)[][] = [
  ['score', 'points'],
  ['grade'],
  ['total'],
  ['percent'],
];

export const saysScore = ({ term }: Heading): boolean => SCORE_TERMS.flat().includes(term);

const onlyOne = <Value>(values: Value[]): Value | undefined =>
  new Set(values).size === 1 ? values[0] : undefined;

/** Of several with one title, those of that day. */
function onDate(named: Column[], date: string | undefined): Column[] {
  const dated = named.filter(({ assessment }) => assessment.date === date);
  return dated.length > 0 ? dated : named;
}

/**
 * Reads headings that take several rows, from the bottom up. A title may stand over several
 * columns, with "Score" and "Comment" under it.
 */
function readStack(rows: Heading[][], column: number, isTitle: boolean[]): Heading {
  let heading: Heading = { title: '', named: [] };
  for (let at = rows.length - 1; at >= 0; at--) {
    const row = rows[at] ?? [];
    const own = row[column] ?? heading;
    const isVague =
      heading.named.length === 0 && (saysScore(heading) || heading.term === 'comment');
    const over = isVague ? row.slice(0, column + 1).findLast(({ title }) => title) : own;
    const maxScore = own.named.length === 0 && at > 0 ? numberIn(own.title) : undefined;
    if (!isTitle[at]) {
      heading = {
        ...heading,
        maxScore: heading.maxScore ?? own.maxScore ?? maxScore,
        date: heading.date ?? own.date,
        holds: heading.holds ?? own.holds,
      };
    }
    if (!over?.title || maxScore !== undefined || (heading.title && !isVague)) continue;
    if (over.named.length === 0 && (isTitle[at] || (isVague && over.term))) continue;
    const part =
      heading.term === 'comment' || heading.term === 'percent' ? heading.term : undefined;
    heading = {
      ...over,
      maxScore: heading.maxScore ?? over.maxScore,
      date: heading.date ?? over.date,
      holds: heading.holds ?? part ?? over.holds,
    };
  }
  return heading;
}

/** A maximum that is given once, among the titles: "Out of 25", or "Maximum" beside 25. */
function overallMaximum(
  top: string[][],
  kinds: RowKind[],
  read: HeadingReader,
): number | undefined {
  const stated = top.flatMap((row, index) =>
    kinds[index] === 'maximum'
      ? row.flatMap((cell) => numberIn(cell) ?? [])
      : row
          .filter((cell) => /out of|sobre|m[aá]x|points|marks|puntos/i.test(cell))
          .flatMap((cell) => read(cell).maxScore ?? []),
  );
  return stated.length === 1 ? stated[0] : undefined;
}

/** In our own export a heading is a title, whatever it looks like, with its date if two are equal. */
function readKnown(
  headings: string[],
  terms: (Term | undefined)[],
  column: number,
  read: HeadingReader,
): Heading {
  const term = terms[column];
  if (term === 'comment')
    return { ...readKnown(headings, terms, column - 1, read), named: [], holds: term };
  const text = headings[column] ?? '';
  if (term) return { title: text, named: [], term };
  const title = text.replace(/ \(\d{4}-\d\d-\d\d\)( \(\d+\))?$/, '');
  const found = read(text);
  return {
    title,
    date: found.date,
    named: found.title === text || found.title === title ? found.named : [],
  };
}

export function readColumns(
  { rows, known }: Sheet,
  { headingRow, kinds }: Structure,
  read: HeadingReader,
): ColumnFacts[] {
  const rowsOf = (kind: RowKind): string[][] => rows.filter((_, index) => kinds[index] === kind);
  const body = rowsOf('body');
  const bodyStart = kinds.findIndex((kind, index) => kind === 'body' && rows[index]?.some(Boolean));
  const stacked = rows.flatMap((row, index) => {
    const isOver = index === headingRow - 1 && kinds[index] === 'title';
    const isHeading = kinds[index] === 'heading' && (bodyStart < 0 || index < bodyStart);
    return isOver || isHeading ? [{ headings: row.map(read), isOver }] : [];
  });
  // A row over the headings gives the columns their titles only if several need one.
  const vague = (stacked.at(-1)?.headings ?? []).flatMap((heading) => {
    if (saysScore(heading)) return heading.term;
    return (heading.title ? numberIn(heading.title) : heading.maxScore) ? 'maximum' : [];
  });
  const needsTitles = new Set(vague).size < vague.length;
  const isTitle = stacked.map(
    ({ headings, isOver }) =>
      isOver && (!needsTitles || headings.filter(({ title }) => title).length < 2),
  );
  const [maxima, dates, kindRow, categories] = (
    ['maximum', 'date', 'kind', 'category'] as const
  ).map((kind) => rowsOf(kind)[0]);

  const overall = overallMaximum(
    rows.slice(0, Math.max(0, headingRow < 0 ? bodyStart : headingRow)),
    kinds,
    read,
  );

  const columns = (rows[0] ?? []).map((_, column): ColumnFacts => {
    const heading = known
      ? readKnown(rows[0] ?? [], known.terms, column, read)
      : readStack(
          stacked.map(({ headings }) => headings),
          column,
          isTitle,
        );
    const cells = columnOf(body, column).filter((cell) => !isBlank(cell));
    const date = heading.date ?? read(dates?.[column] ?? '').date;
    const stated = maxima?.[column] ?? '';
    const fractions = cells.flatMap((cell) => /\/\s*([\d.,]+)$/.exec(cell)?.[1] ?? []);
    const named = onDate(heading.named, date);
    // "Cells (2027-02-01)" is not the Cells of another day.
    const isOtherDay = heading.date && named.length > 1 && named[0]?.assessment.date !== date;
    return {
      ...heading,
      named: isOtherDay ? [] : named,
      term: stated === '(read only)' ? 'summary' : heading.term,
      date,
      maxScore:
        numberIn(stated) ??
        read(stated).maxScore ??
        heading.maxScore ??
        (fractions.length === cells.length ? numberIn(onlyOne(fractions) ?? '') : undefined) ??
        (cells.some(isFigure) && (saysScore(heading) || named.length > 0 || !heading.title)
          ? overall
          : undefined),
      isHeaded: heading.title !== '',
      cells,
      holdsFigures: cells.some(isFigure) && cells.filter(isMark).length * 2 >= cells.length,
      kind: kindRow?.[column] ?? '',
      category: categories?.[column] ?? '',
    };
  });

  // Some gradebooks repeat the maximum on every row, in the next column.
  for (const [index, column] of columns.entries()) {
    const next = columns[index + 1];
    const followsTitle = next?.term === 'points' && column.holdsFigures && !column.term;
    if (!next || !(next.term === 'maximum' || next.holds === 'maximum' || followsTitle)) continue;
    const maxScore = numberIn(onlyOne(next.cells) ?? '');
    if (followsTitle && (!maxScore || column.named.length === 0)) continue;
    column.maxScore ??= maxScore;
    column.maximaVary = !maxScore && next.cells.length > 0;
    next.holds = 'maximum';
  }
  return columns;
}
