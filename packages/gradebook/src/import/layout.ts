import { maxLength } from '@textbook/contract';
import type { Assessment } from '../gradebook';
import type { GradeTable } from '../table';
import { oneLine } from '../text';
import { readColumns, type ColumnFacts } from './columnFacts';
import { headingReader, saysScore } from './headings';
import { findIdentity, type IdentityKind } from './identityColumns';
import { directoryOf, type Directory } from './names';
import { readRowMaxima } from './rowMaxima';
import { isPercents, judgeColumns, type ColumnDoubt, type Verdict } from './scoreColumns';
import { transpose, type Sheet } from './sheet';
import { findStructure, runsAcross, type Structure } from './structure';
import { soundsLikeHomework, type Term } from './vocabulary';
import { keyOf } from './words';

/** What a column is taken for. `outOf` is its scale, where that is not the assessment's. */
export type ColumnUse =
  | { kind: 'ignored' | IdentityKind }
  | { kind: 'scores'; assessmentId: string; outOf?: number }
  | { kind: 'comments'; assessmentId: string };

/** What the sheet tells of an assessment that the gradebook lacks. */
export type Proposal = Pick<Assessment, 'title' | 'kind'> &
  Partial<Pick<Assessment, 'date' | 'maxScore' | 'categoryId'>>;

export interface LaidOutColumn {
  heading: string;
  /** Anything but `ignored` only where headings or content make it certain. */
  use: ColumnUse;
  doubt?: ColumnDoubt;
  /** The id of the assessment that its heading names. */
  named?: string;
  /** The maximum that the sheet gives. */
  outOf?: number;
  inPercent: boolean;
  /** The column of scores that these comments go with, whatever it is taken for. */
  commentsOn?: number;
  /** The columns that it adds up, if it is a total. */
  parts: number[];
  proposal: Proposal;
  /** It has a title and holds marks, and no assessment has that title. */
  isMissing: boolean;
}

export interface Layout extends Structure {
  /** With a row for each student, however it was written. */
  sheet: Sheet;
  transposed: boolean;
  columns: LaidOutColumn[];
  directory: Directory;
}

export interface LayoutOptions {
  /** The id of the assessment that the sheet was pasted on. */
  into?: string;
  /** These two overrule what the sheet suggests. A `headingRow` of -1 means none. */
  transposed?: boolean;
  headingRow?: number;
}

function proposalFor(column: ColumnFacts, { grading }: GradeTable): Proposal {
  const title = saysScore(column) ? '' : oneLine(column.title);
  const category = grading?.categories.find(({ name }) => keyOf(name) === keyOf(column.category));
  return {
    title: [...title].slice(0, maxLength.assessmentTitle).join(''),
    kind: soundsLikeHomework(column.kind || title) ? 'homework' : 'quiz',
    date: column.date,
    maxScore: column.maxScore ?? (isPercents(column) ? 100 : undefined),
    categoryId: category?.id,
  };
}

/**
 * The corner over the names may hold "Assessment", or the sheet's title. Beside other titles, one in
 * the corner means that the headings have slipped.
 */
function termsOf(columns: ColumnFacts[]): (Term | undefined)[] {
  const titled = columns.filter(({ named }) => named.length > 0).length;
  return columns.map(({ term, named }, at) => {
    if (at === 0 && (named.length > 0 ? !term && titled === 1 : term === 'assessment'))
      return undefined;
    return named.length > 0 && term !== 'name' ? 'assessment' : term;
  });
}

const partsBefore = (columns: ColumnFacts[], total: number): number[] =>
  columns.flatMap(({ term, isHeaded, holdsFigures, cells }, at) =>
    at < total && isHeaded && !term && (holdsFigures || cells.length === 0) ? at : [],
  );

/** Comments go with the scores just before them, or else with the only ones. */
function findCommented(
  columns: ColumnFacts[],
  index: number,
  verdicts: Map<number, Verdict>,
): number | undefined {
  const { title, holds, term, named } = columns[index] as ColumnFacts;
  const scored = columns.flatMap((column, at) => (verdicts.has(at) || column.maxScore ? at : []));
  if (holds === 'comment') {
    const titled = scored.filter((at) => columns[at]?.title === title && !columns[at].holds);
    return titled.findLast((at) => at < index) ?? titled[0];
  }
  if (term !== 'comment' || named.length > 0) return undefined;
  const work = scored.filter((at) => !columns[at]?.holds && columns[at]?.term !== 'percent');
  if (work.length === 1) return work[0];
  // After the last of several, a comment may be about them all, unless the others have theirs.
  const before = work.findLast((at) => at < index);
  const isLast = work.at(-1) === before;
  const isPattern = columns.some((other, at) => other.term === 'comment' && at < index);
  return !isLast || isPattern ? before : undefined;
}

/** Works out what each row and column of a sheet is, as far as that is certain. */
export function layOutSheet(
  written: Sheet,
  table: GradeTable,
  options: LayoutOptions = {},
): Layout {
  const directory = directoryOf(table.rows);
  const readHeading = headingReader(table.columns);
  const transposed = options.transposed ?? (!written.known && runsAcross(written, directory));
  const upright = options.headingRow === undefined ? written : { ...written, known: undefined };
  const sheet = transposed ? transpose(written) : upright;
  const readers = { directory, readHeading, group: table.group };
  const structure = findStructure(sheet, readers, options.headingRow);
  const { kinds, headingRow } = structure;
  const body = sheet.rows.filter((_, index) => kinds[index] === 'body');
  const facts = readColumns(sheet, structure, readHeading);
  readRowMaxima(facts, body);
  const identity = findIdentity(
    body,
    sheet.known?.terms.map((term) => term ?? 'assessment') ?? termsOf(facts),
    directory,
  );
  const headings = sheet.rows[headingRow] ?? [];
  const overNames = [...identity.kinds.keys()].map((column) => headings[column] ?? '');
  const titles = [
    sheet.name,
    ...overNames,
    ...sheet.rows.filter((_, at) => kinds[at] === 'title').flat(),
  ];
  const verdicts = judgeColumns({
    table,
    into: table.columns.find(({ assessment }) => assessment.id === options.into)?.assessment,
    columns: facts,
    identity,
    titles: titles.filter(Boolean),
    readHeading,
  });

  const columns = facts.map((column, index): LaidOutColumn => {
    const verdict = verdicts.get(index);
    const doubt = verdict && 'doubt' in verdict ? verdict.doubt : undefined;
    const proposal = proposalFor(column, table);
    const isEmptyWork = !verdict && !column.term && !column.holds && column.maxScore !== undefined;
    return {
      heading: headings[index] || column.title,
      use:
        verdict && 'assessment' in verdict
          ? { kind: 'scores', assessmentId: verdict.assessment.id, outOf: verdict.outOf }
          : { kind: identity.kinds.get(index) ?? 'ignored' },
      doubt,
      named: column.named.length === 1 ? column.named[0]?.assessment.id : undefined,
      outOf: column.maxScore,
      inPercent: isPercents(column),
      commentsOn: index < identity.secondList ? findCommented(facts, index, verdicts) : undefined,
      parts: column.term === 'total' ? partsBefore(facts, index) : [],
      proposal,
      isMissing: proposal.title !== '' && (doubt === 'unknownHeading' || isEmptyWork),
    };
  });
  return { ...structure, sheet, transposed, columns, directory };
}
