import type { Column } from '../table';
import { isBlank, isFigure, isMark, isWords, numberIn, onlyNumber } from './cells';
import { saysScore, type Heading, type HeadingReader } from './headings';
import { overallMaximum } from './overallMaximum';
import { columnOf, type Sheet, type RowKind } from './sheet';
import type { Structure } from './structure';
import { titlesOtherRecord, type Term } from './vocabulary';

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

const MAX_UNLABELLED = 1000;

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
    if (!isTitle[at] || !own.title) {
      heading = {
        ...heading,
        maxScore: heading.maxScore ?? own.maxScore ?? maxScore,
        date: heading.date ?? own.date,
        holds: heading.holds ?? own.holds,
      };
    }
    // Under titles that have one column each stands what the work was about.
    const isTopic =
      !heading.term &&
      heading.named.length === 0 &&
      own.named.length > 0 &&
      row[column + 1]?.title !== '' &&
      row.filter(({ named }) => named.length > 0).length > 1 &&
      rows[at + 1]?.filter(({ title }) => title === heading.title).length === 1 &&
      !titlesOtherRecord(heading.title);
    if (!over?.title || maxScore !== undefined || (heading.title && !isVague && !isTopic)) continue;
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

/** An unlabelled number over a heading is its maximum, unless it is a year or only counts the columns. */
function maximumAbove(row: string[], column: number, cells: string[]): number | undefined {
  const number = row.some(isWords) ? undefined : numberIn(row[column] ?? '');
  if (!number || number > MAX_UNLABELLED) return undefined;
  const scores = cells.flatMap((cell) => numberIn(cell) ?? []);
  return scores.filter((score) => score <= number).length * 2 > scores.length ? number : undefined;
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

  const above = rows.findLast((row, index) => index < headingRow && row.some(Boolean)) ?? [];
  const overall = overallMaximum(rows, kinds, headingRow < 0 ? bodyStart : headingRow, read);

  return (rows[0] ?? []).map((_, column): ColumnFacts => {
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
        (fractions.length === cells.length ? onlyNumber(fractions) : undefined) ??
        (cells.some(isFigure) && (saysScore(heading) || named.length > 0 || !heading.title)
          ? (overall ?? maximumAbove(above, column, cells))
          : undefined),
      isHeaded: heading.title !== '',
      cells,
      holdsFigures: cells.some(isFigure) && cells.filter(isMark).length * 2 >= cells.length,
      kind: kindRow?.[column] ?? '',
      category: categories?.[column] ?? '',
    };
  });
}
