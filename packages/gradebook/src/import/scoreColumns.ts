import type { Assessment } from '../gradebook';
import type { GradeTable } from '../table';
import { isFigure, isWords, numberIn } from './cells';
import type { ColumnFacts } from './columnFacts';
import { saysScore, SCORE_TERMS, type HeadingReader } from './headings';
import type { Identity } from './identityColumns';
import {
  labelsWork,
  mayBeTopic,
  numberOfWork,
  titlesOtherRecord,
  titlesOtherSubject,
} from './vocabulary';
import { keyOf } from './words';

/** Why a column that may hold scores is not taken unasked. */
export type ColumnDoubt =
  | 'unknownHeading'
  | 'otherAssessment'
  | 'severalAssessments'
  | 'severalColumns'
  | 'otherTitle'
  | 'otherList'
  | 'otherMaximum'
  | 'overMaximum'
  | 'mayBePercents'
  | 'notScores';

export type Verdict = { assessment: Assessment; outOf?: number } | { doubt: ColumnDoubt };

export interface Evidence {
  table: GradeTable;
  /** The assessment that the sheet was pasted on. */
  into?: Assessment;
  columns: ColumnFacts[];
  identity: Identity;
  /** The tab's name, and the cells above the headings. */
  titles: string[];
  readHeading: HeadingReader;
}

const LAST_SCHOOL_YEAR = 13;
const ADJUSTMENT = /bonus|extra|penal|deduct|curve|adjust|ajuste/i;
const FRACTION = /^[\d.,']+\s*(?:\/|out of|sobre)\s*([\d.,]+)$/i;
const TITLE_BREAK = / [-–—] |[:,|]/;

const isBareLabel = (title: string): boolean => labelsWork(title) && !/\d/.test(title);

const numbersIn = ({ cells }: ColumnFacts): number[] =>
  cells.flatMap((cell) => numberIn(cell) ?? []);

export const isPercents = ({ holds, term, named }: ColumnFacts): boolean =>
  holds === 'percent' || (term === 'percent' && named.length === 0);

/** Whole numbers that only rise may be the rows' or the students' numbers. */
const rises = (numbers: number[]): boolean =>
  numbers.every((number, at) => Number.isInteger(number) && number > (numbers[at - 1] ?? 0));

const counts = (numbers: number[]): boolean =>
  numbers.length > 2 && numbers[0] === 1 && rises(numbers);

/** One score too high is a slip. More, or one among few, mean that the column has another scale. */
function isOverMaximum(numbers: number[], maximum: number): boolean {
  const [first, second] = numbers.filter((number) => number > maximum);
  if (first === undefined || second !== undefined) return first !== undefined;
  const couldBePercent = first <= 100;
  return couldBePercent ? maximum > 50 || numbers.length < 10 : numbers.length < 3;
}

/** Whether a titled column is mostly above its maximum, and yet never above 100. */
function looksLikePercents(column: ColumnFacts): boolean {
  const maximum = column.named[0]?.assessment.maxScore;
  if (!maximum || column.maxScore || isPercents(column)) return false;
  const numbers = numbersIn(column);
  return (
    numbers.every((n) => n <= 100) && numbers.filter((n) => n > maximum).length * 2 > numbers.length
  );
}

/** Our own table of percents, as it is copied: one decimal everywhere, and then the average. */
const isOurPercents = ({ cells }: ColumnFacts, columns: ColumnFacts[]): boolean =>
  /^(Student|Estudiante)$/.test(columns[0]?.title ?? '') &&
  columns.some(({ title }) => /^(Average|Media)$/.test(title)) &&
  cells.every((cell) => /^(\d+[.,]\d\b|\D)/.test(cell));

function checkContent(column: ColumnFacts, assessment: Assessment, inPercents: boolean): Verdict {
  const { maxScore } = assessment;
  const { cells } = column;
  const outOf = isPercents(column) ? 100 : undefined;
  const scale = outOf ?? maxScore;
  const numbers = numbersIn(column);
  // Among letter grades, an M does not mean "missing".
  if (cells.some(isWords) && !cells.some(isFigure)) return { doubt: 'notScores' };
  if (column.maximaVary || (!outOf && (column.maxScore ?? maxScore) !== maxScore)) {
    return { doubt: 'otherMaximum' };
  }
  if (numbers.length === 0 || (column.maxScore && !outOf)) return { assessment, outOf };
  // Beside one "15/25", the bare scores are out of 25 too.
  const denominators = cells.flatMap((cell) => numberIn(FRACTION.exec(cell)?.[1] ?? '') ?? []);
  if (!outOf && denominators.some((n) => n !== maxScore)) return { doubt: 'otherMaximum' };
  if (isOverMaximum(numbers, scale)) return { doubt: 'overMaximum' };
  const areFractions =
    scale > 2 && numbers.every((n) => n <= 1) && numbers.some((n) => n % 0.5 !== 0);
  return areFractions || (inPercents && scale !== 100)
    ? { doubt: 'mayBePercents' }
    : { assessment, outOf };
}

/** What the sheet's own title says it is about: an assessment, nothing, or `null` if that is in doubt. */
function subjectOf({ table, into, titles, readHeading }: Evidence): Assessment | undefined | null {
  const parts = titles.flatMap((title) => [title, ...title.split(TITLE_BREAK)]);
  const named = new Set(parts.flatMap((part) => readHeading(part.trim()).named));
  const keys = titles.map((title) => ` ${keyOf(title)} `);
  const mentions = (key: string): boolean => keys.some((title) => title.includes(` ${key} `));
  if (titles.some(titlesOtherRecord) && !titlesOtherRecord(into?.title ?? '')) return null;
  if (!into) return named.size === 1 ? [...named][0]?.assessment : undefined;

  const key = keyOf(into.title);
  const others = table.columns
    .map(({ assessment }) => keyOf(assessment.title))
    .filter((other) => other !== key);
  if (mentions(key))
    return others.some((other) => other.includes(key) && mentions(other)) ? null : into;
  // "Quiz 4" is not "Quiz 1", even if the gradebook has no Quiz 4.
  const series = / \d+$/.test(key) ? key.replace(/\d+$/, '') : undefined;
  const isSibling = keys.some((title) => series && /^\d/.test(title.split(` ${series}`)[1] ?? ''));
  const number = numberOfWork(into.title);
  const isOtherNumber =
    number && titles.some((title) => (numberOfWork(title) ?? number) !== number);
  const known = [into.title, table.group.name, table.group.subject, table.group.term].join(' ');
  const isOtherSubject = titles
    .flatMap((title) => title.split(TITLE_BREAK))
    .some((part) => titlesOtherSubject(part, known));
  return isSibling || isOtherNumber || isOtherSubject || others.some(mentions) ? null : into;
}

/** The columns that could hold the scores of a sheet that is about one assessment. */
function findUntitled(
  { columns, identity, readHeading }: Evidence,
  open: number[],
  { title, maxScore }: Assessment,
): number[] {
  const at = (index: number): ColumnFacts => columns[index] as ColumnFacts;
  const vague = open.filter((index) => at(index).named.length === 0);
  const figures = open.filter((index) => at(index).holdsFigures);
  // Microsoft Forms gives the total, and then each answer and its points.
  const isForm = columns.some((column) => /^(points|puntos)( -|:) /i.test(column.title));

  for (const terms of SCORE_TERMS) {
    const found = vague.filter((index) => {
      const column = at(index);
      const numbers = numbersIn(column);
      if (!terms.includes(column.term) || (column.cells.length > 0 && column.cells.every(isWords)))
        return false;
      if (column.maxScore === maxScore || (column.term === 'total' && isForm)) return true;
      const isAlone = figures.every((other) => other === index || at(other).term);
      // A whole class with one "Grade", or two that follow each other, is in that school year.
      const isYear =
        numbers.length > 1 &&
        numbers.every((n) => Number.isInteger(n) && n <= LAST_SCHOOL_YEAR) &&
        Math.max(...numbers) - Math.min(...numbers) <= 1;
      if (/grade/i.test(column.title)) return isAlone && !isYear;
      return column.term === 'total' || column.term === 'percent' ? isAlone : true;
    });
    const points = found.filter((index) => !isPercents(at(index)));
    if (found.length === 0) continue;
    // With a bonus or a penalty, the score that counts may be the total.
    const isAdjusted = figures.some((index) => ADJUSTMENT.test(at(index).title));
    const totals = figures.filter((index) => isAdjusted && /total|final/i.test(at(index).title));
    return [...new Set([...(points.length > 0 ? points : found), ...totals])];
  }

  // The one column of figures is headed "Quiz", and this is "Quiz 1".
  const [only, rival] = figures.filter((index) => !at(index).term);
  const heading = only === undefined || rival !== undefined ? '' : keyOf(at(only).title);
  if (only !== undefined && isBareLabel(heading) && keyOf(title).split(' ').includes(heading))
    return [only];

  // Or it is headed "Quiz 1 (Plants)".
  const [, work = '', topic = ''] =
    (only !== undefined && /^(.+)\((.+)\)$/.exec(at(only).title)) || [];
  const isTitled = keyOf(work) === keyOf(title) && readHeading(topic).named.length === 0;
  if (only !== undefined && heading && topic && isTitled && mayBeTopic(topic)) return [only];

  // Without headings: the one column of figures that does not number the rows.
  const names = Math.min(...identity.kinds.keys());
  const unheaded = figures.filter((index) => {
    const numbers = numbersIn(at(index));
    const isBeforeNames = index < names && identity.kinds.size > 0;
    return (
      !at(index).isHeaded &&
      !(isBeforeNames && numbers.length > 0 && rises(numbers)) &&
      !counts(numbers)
    );
  });
  if (figures.some((index) => at(index).isHeaded && !at(index).term)) return [];
  const points = unheaded.filter((index) => !at(index).cells.every((cell) => cell.endsWith('%')));
  const found = points.length > 0 ? points : unheaded;
  const [first = Infinity, second] = found;
  if (second !== undefined || first >= names || identity.kinds.size === 0) return found;
  // Before the names, whole numbers that all differ may be seats.
  const numbers = numbersIn(at(first));
  const maySeat =
    numbers.every((n) => Number.isInteger(n) && n > 0) && new Set(numbers).size === numbers.length;
  return maySeat && numbers.length > 0 ? [] : found;
}

/** Decides, for each column that may hold scores, whose they certainly are or why that is in doubt. */
export function judgeColumns(evidence: Evidence): Map<number, Verdict> {
  const { columns, identity, into, readHeading } = evidence;
  const at = (index: number): ColumnFacts => columns[index] as ColumnFacts;
  const open = columns.flatMap(({ holds }, index) =>
    identity.kinds.has(index) || (holds && holds !== 'percent') ? [] : index,
  );
  const verdicts = new Map<number, Verdict>();
  const claims = new Map<Assessment, number[]>();
  const claim = (assessment: Assessment, index: number): unknown =>
    claims.set(assessment, [...(claims.get(assessment) ?? []), index]);

  for (const index of open) {
    const { named, term, holdsFigures } = at(index);
    const [first, second] = named.map(({ assessment }) => assessment);
    if (index > identity.secondList && holdsFigures) verdicts.set(index, { doubt: 'otherList' });
    else if (second) verdicts.set(index, { doubt: 'severalAssessments' });
    else if (first && into && first.id !== into.id)
      verdicts.set(index, { doubt: 'otherAssessment' });
    else if (first) claim(first, index);
    else if (holdsFigures && (!term || term === 'assessment' || saysScore(at(index)))) {
      verdicts.set(index, { doubt: 'unknownHeading' });
    }
  }

  const subject = subjectOf(evidence);
  const target = subject ?? into;
  if (target && ![...claims.keys()].some(({ id }) => id === target.id)) {
    const listed = open.filter((index) => index < identity.secondList);
    const namesIn = (cell: string): string[] =>
      readHeading(cell).named.map(({ assessment }) => assessment.id);
    // A column of titles says that the rows are about other assessments.
    const listsWork = columns.some(({ term, cells }) =>
      [...new Set(cells)]
        .filter(isWords)
        .some(
          (cell) =>
            term === 'assessment' || (!term && namesIn(cell).some((id) => id !== target.id)),
        ),
    );
    const untitled = findUntitled(evidence, listed, target);
    // Beside another assessment's column, a "Total" or a "Score" may be about that one.
    const namesOther = listed.some(
      (index) =>
        at(index).named.length > 0 || (!untitled.includes(index) && labelsWork(at(index).title)),
    );
    for (const index of untitled) {
      if (!subject || listsWork || namesOther) verdicts.set(index, { doubt: 'otherTitle' });
      else claim(target, index);
    }
  }

  // Low percents pass for points, so one column of percents puts its neighbours in doubt.
  const hasPercents =
    columns.some(looksLikePercents) ||
    evidence.titles.some((title) => /percent|porcentaje/i.test(title));
  for (const [assessment, claimed] of claims) {
    const dated = claimed.filter((index) => at(index).date === assessment.date);
    const rivals = dated.length > 0 ? dated : claimed;
    const points = rivals.filter((index) => !isPercents(at(index)));
    const best = points.length > 0 ? points : rivals;
    for (const index of claimed) {
      // A title merged over its parts and their total leaves those columns without headings.
      const isMerged = [columns[index + 1], columns[index + 2]].every(
        (next) => next && !next.isHeaded && next.holdsFigures && !next.cells[0]?.endsWith('%'),
      );
      const isSole = best.length === 1 && best[0] === index && !isMerged;
      verdicts.set(
        index,
        isSole
          ? checkContent(at(index), assessment, hasPercents || isOurPercents(at(index), columns))
          : { doubt: 'severalColumns' },
      );
    }
  }
  return verdicts;
}
