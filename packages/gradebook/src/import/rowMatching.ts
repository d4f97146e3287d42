import type { RosterEntry } from '../roster';
import { isBlank } from './cells';
import type { IdentityKind } from './identityColumns';
import { emailIn, type Directory, type NameMatch } from './names';
import { wordsOf } from './words';

/** Why a row is not matched unasked. */
export type RowDoubt =
  | 'noName'
  | 'unknownStudent'
  | 'similarName'
  | 'severalStudents'
  | 'repeatedStudent'
  | 'conflicting'
  | 'otherTable'
  | 'brokenRow';

export interface RowMatch {
  /** Who the row says it is about. */
  label: string;
  student?: RosterEntry;
  doubt?: RowDoubt;
  /** Who it may be about. */
  candidates: RosterEntry[];
}

interface Claim extends NameMatch {
  label: string;
  email: string;
  number: string;
  /** `stated` by a comma or by headings, `usual` in one cell, or `unknown` over two. */
  order: 'comma' | 'stated' | 'usual' | 'unknown';
}

function claimOf(row: string[], kinds: (string | undefined)[], directory: Directory): Claim {
  const cellsOf = (kind: IdentityKind): string[] =>
    row.filter((cell, column) => kinds[column] === kind && !isBlank(cell));
  const [first, last] = [cellsOf('firstName').join(' '), cellsOf('lastName').join(' ')];
  const whole = [...cellsOf('name'), ...cellsOf('lastThenFirst')];
  // A column of "first names" beside the last names may hold whole names.
  const holdsLast = first !== last && ` ${first} `.includes(` ${last} `);
  const name = whole.length > 0 ? whole.join(' ') : `${first} ${holdsLast ? '' : last}`.trim();
  const [email = ''] = cellsOf('email');
  const [number = ''] = cellsOf('studentNumber');
  const match = directory.byName(name);
  const inOneCell = name.includes(',') ? 'comma' : 'usual';
  const order = whole.length > 1 ? 'unknown' : whole.length === 1 ? inOneCell : 'stated';
  return {
    ...match,
    label: name || email || number,
    email: emailIn(email || name) ?? '',
    number,
    order,
  };
}

/** Whether the sheet writes names as the class list does, the other way round, or both. */
function directionOf(
  claims: Claim[],
  isLastFirst: boolean,
): 'same' | 'reversed' | 'mixed' | 'unknown' {
  const telling = claims.filter(
    ({ students, words, order }) => students.length === 1 && words.length > 1 && order !== 'comma',
  );
  const same = telling.filter(({ inOrder }) => inOrder.length > 0).length;
  const reversed = telling.length - same;
  if (same > 0) return reversed > 0 ? 'mixed' : 'same';
  return reversed > 0 || isLastFirst ? 'reversed' : 'unknown';
}

/** Finds each row's student, where its name, address and number leave no doubt. */
export function matchRows(
  rows: string[][],
  kinds: (string | undefined)[],
  directory: Directory,
): RowMatch[] {
  const claims = rows.map((row) => claimOf(row, kinds, directory));
  const direction = directionOf(claims, kinds.includes('lastThenFirst'));
  const claimedInOrder = new Set(claims.flatMap(({ inOrder }) => inOrder));
  // Addresses from another system say nothing. From ours, a strange one means another person.
  const knowsEmails = claims.some(({ email }) => directory.byEmail(email));
  const isSwapped =
    direction === 'reversed' && claims.filter(({ students }) => students.length > 0).length > 1;

  function byName({ students, inOrder, order, words }: Claim): RosterEntry[] {
    if (students.length === 1) {
      // "Ana" alone may be Ana Ruiz too.
      if (words.length === 1)
        return order === 'stated' && kinds.includes('lastName')
          ? students
          : directory.resembling(words);
      if (inOrder.length === 1) return students;
      const isStated = order === 'stated' && !isSwapped;
      return isStated || students.some((entry) => claimedInOrder.has(entry)) ? [] : students;
    }
    // Lee Morgan and Morgan Lee.
    if (inOrder.length === 0) return students;
    if (order === 'comma' || direction === 'same') return inOrder;
    if (direction === 'unknown') return order === 'unknown' ? students : inOrder;
    const others = students.filter((entry) => !inOrder.includes(entry));
    if (order === 'stated') return direction === 'mixed' ? inOrder : students;
    return direction === 'reversed' && words.length === 2 && others.length > 0 ? others : students;
  }

  function match(claim: Claim): Omit<RowMatch, 'label'> {
    const { email, number, words, students, label } = claim;
    if (!label) return { doubt: 'noName', candidates: [] };
    const byEmail = directory.byEmail(email);
    const byNumber = directory.byNumber(number);
    const identified = byEmail ?? (byNumber.length === 1 ? byNumber[0] : undefined);
    if (identified) {
      const isOtherName = students.length > 0 && !students.includes(identified);
      const isOtherNumber = byNumber.length > 0 && !byNumber.includes(identified);
      // A number is easily another's, so a name beside it must at least resemble its owner's.
      const ownWords = wordsOf(`${identified.name} ${identified.student.displayName}`);
      const isStranger =
        !byEmail && words.length > 0 && !words.some((word) => ownWords.includes(word));
      if (!isOtherName && !isOtherNumber && !isStranger)
        return { student: identified, candidates: [] };
      return {
        doubt: 'conflicting',
        candidates: [...new Set([...students, identified, ...byNumber])],
      };
    }
    const named = byName(claim);
    const [student, namesake] = named;
    if (namesake) return { doubt: 'severalStudents', candidates: named };
    if (!student) {
      const candidates = directory.resembling(words);
      return { doubt: candidates.length > 0 ? 'similarName' : 'unknownStudent', candidates };
    }
    const hasOtherNumber = number && student.student.studentNumber && !byNumber.includes(student);
    const hasOtherEmail = email && student.student.email && knowsEmails;
    return hasOtherNumber || hasOtherEmail
      ? { doubt: 'conflicting', candidates: named }
      : { student, candidates: [] };
  }

  return claims.map((claim) => ({ label: claim.label, ...match(claim) }));
}
