import { findNamesakes, nameOf as shownName } from '@textbook/contract/names';
import type { Student } from './gradebook';
import { oneLine, tellApart } from './text';

export type NameOrder = 'first' | 'last';

export interface RosterEntry {
  student: Student;
  /** The register name if there is one, with the e-mail address where two names look alike. */
  name: string;
}

const SUFFIX = /,? (jr|sr|ii|iii|iv)\.?$/i;

/** The register name if there is one, whether or not a classmate has it too. */
export const nameOf = (student: Student): string => oneLine(shownName(student));

export const isActive = (student: Student): boolean => student.status !== 'removed';

/** The last name is the last word, or all that comes before a comma: "García López, Ana". */
function sortKey(name: string, order: NameOrder): [string, string] {
  const plain = name.replace(SUFFIX, '');
  const comma = plain.indexOf(', ');
  const space = plain.lastIndexOf(' ');
  const [first, last] =
    comma > 0
      ? [plain.slice(comma + 2), plain.slice(0, comma)]
      : [plain.slice(0, space + 1), plain.slice(space + 1)];
  return order === 'last' ? [last, first] : [`${first.trim()} ${last}`.trim(), name];
}

/** Students in register order, each under a name that no other has. */
export function rosterOf(
  students: readonly Student[],
  order: NameOrder,
  locale: string,
): RosterEntry[] {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  const sorted = students
    .map((student) => ({ student, key: sortKey(nameOf(student), order) }))
    .sort(
      (a, b) =>
        compare(a.key[0], b.key[0]) ||
        compare(a.key[1], b.key[1]) ||
        compare(a.student.email ?? a.student.id, b.student.email ?? b.student.id),
    )
    .map(({ student }) => student);
  const namesakes = findNamesakes(sorted);
  return tellApart(sorted, nameOf, (student) => student.email, namesakes).map(
    ({ item, label }) => ({
      student: item,
      name: label,
    }),
  );
}
