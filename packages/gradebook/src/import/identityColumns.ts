import { isFigure, isWords } from './cells';
import { emailIn, type Directory } from './names';
import { columnOf } from './sheet';
import { identifies, type Term } from './vocabulary';

/** What a column can say about who a row is. */
export const identityKinds = [
  'name',
  'lastThenFirst',
  'firstName',
  'lastName',
  'email',
  'studentNumber',
] as const;

export type IdentityKind = (typeof identityKinds)[number];

export interface Identity {
  kinds: Map<number, IdentityKind>;
  /** Where a second list of students begins, beside the first. */
  secondList: number;
}

const NAME_KINDS: (Term | undefined)[] = ['name', 'lastThenFirst', 'firstName', 'lastName'];

const isDistinct = (cells: string[]): boolean => new Set(cells).size * 2 > cells.length;

function holdsNames(cells: string[], pattern = /^\D+$/): boolean {
  const filled = cells.filter(Boolean);
  const names = filled.filter((cell) => pattern.test(cell) && isWords(cell) && !emailIn(cell));
  return names.length * 2 > filled.length && isDistinct(names);
}

/** Without headings: the first column, or two side by side, that holds people. */
function findNames(body: string[][], free: number[], directory: Directory): number[] {
  const matchesIn = (...columns: number[]): string[][] =>
    body
      .map((row) => directory.byName(columns.map((column) => row[column]).join(' ')))
      .filter(({ students }) => students.length > 0)
      .map(({ words }) => words);
  const wordy = free.filter((column) => columnOf(body, column).some(isWords));

  for (const column of wordy) {
    const alone = matchesIn(column);
    const next = column + 1;
    if (wordy.includes(next)) {
      // One word that is some student's whole name may be half of a stranger's.
      const halves = [...alone, ...matchesIn(next)];
      const mayBeHalves =
        halves.length > 0 &&
        halves.every((words) => words.length === 1) &&
        [column, next].every((at) => holdsNames(columnOf(body, at), /^[^\d\sa-z]\D*$/));
      const inBoth = body.filter((row) => row[column] && row[next]);
      const together = inBoth.filter(
        (row) => directory.byName(`${row[column]} ${row[next]}`).students.length > 0,
      );
      if (together.length > alone.length || mayBeHalves) return [column, next];
    }
    if (alone.length > 0 || holdsNames(columnOf(body, column), /^\D+ \D+$/)) return [column];
  }
  return wordy.filter((column) => holdsNames(columnOf(body, column))).slice(0, 1);
}

/** Finds the columns that say who each row is about, by their headings or else their content. */
export function findIdentity(
  body: string[][],
  terms: (Term | undefined)[],
  directory: Directory,
): Identity {
  const kinds = new Map<number, IdentityKind>();
  const columns = terms.map((_, column) => column);
  const has = (kind: Term | undefined): boolean =>
    [...kinds.values()].some((used) => used === kind);
  const count = (column: number, fits: (cell: string) => unknown): number =>
    columnOf(body, column).filter(fits).length;
  const isStudent = (text: string): boolean => directory.byName(text).students.length > 0;

  for (const [column, term] of terms.entries()) {
    // Two last names may each have a column.
    const continues = term === 'lastName' && kinds.get(column - 1) === term;
    // "Student" may stand over their numbers.
    const isCount = term === 'name' && count(column, isFigure) > 0 && count(column, isWords) === 0;
    if (identifies(term) && !isCount && (continues || !has(term)))
      kinds.set(column, term as IdentityKind);
  }
  const whole = columns.find((column) => kinds.get(column) === 'name');
  if (whole !== undefined && has('lastName')) {
    // "Nombre" beside "Apellidos" is the first name.
    if (has('firstName')) kinds.delete(whole);
    else kinds.set(whole, 'firstName');
  } else if (whole !== undefined) {
    for (const [column, kind] of kinds)
      if (column !== whole && NAME_KINDS.includes(kind)) kinds.delete(column);
    // One heading may be merged over both halves of the names.
    const found = (width: number): number =>
      body.filter((row) => isStudent(row.slice(whole, whole + width).join(' '))).length;
    if (!terms[whole + 1] && found(2) > found(1)) kinds.set(whole + 1, 'name');
  }

  const free = columns.filter((column) => terms[column] === undefined);
  if (!NAME_KINDS.some(has)) {
    const mayName = kinds.size === 0 ? free : [];
    for (const column of findNames(body, mayName, directory)) kinds.set(column, 'name');
  }
  const firstNames = Math.min(...kinds.keys());
  // An address after the names could be a parent's, unless it is the student's own.
  const emails = free.find((column) => !kinds.has(column) && count(column, directory.byEmail) > 0);
  if (emails !== undefined && !has('email')) kinds.set(emails, 'email');

  const names = columns.filter((column) => NAME_KINDS.includes(kinds.get(column)));
  const namedIn = (row: string[]): unknown[] =>
    directory.byName(names.map((column) => row[column]).join(' ')).students;
  const numbers = columns.find((column) => {
    if (terms[column] !== 'number' || has('studentNumber')) return false;
    const known = body.filter((row) => directory.byNumber(row[column] ?? '').length > 0);
    // Alone, 1, 2, 3 may count the rows. Beside names, it must agree with them.
    if (names.length === 0)
      return known.length > 0 && known.every((row) => (row[column] ?? '').length > 2);
    const agreeing = known.filter((row) =>
      namedIn(row).includes(directory.byNumber(row[column] ?? '')[0]),
    );
    return agreeing.length * 2 > known.length;
  });
  if (numbers !== undefined) kinds.set(numbers, 'studentNumber');

  const secondList = columns.find((column) => {
    if (
      column < firstNames ||
      kinds.has(column) ||
      terms[column] === 'otherPerson' ||
      terms[column] === 'comment'
    )
      return false;
    const others = body.filter((row) => {
      const cell = row[column] ?? '';
      const [student] = /\D/.test(cell) ? directory.byName(cell).students : [];
      return student && !namedIn(row).includes(student);
    });
    const repeatsHeading =
      terms.slice(0, column).includes(terms[column]) && identifies(terms[column]);
    const repeatsCells = body.every((row) => row[column] === row[terms.indexOf(terms[column])]);
    return others.length > 0 || (repeatsHeading && !repeatsCells);
  });
  return { kinds, secondList: secondList ?? Infinity };
}
