import { nameOf, type RosterEntry } from '../roster';
import { wordsOf } from './words';

/** The students whose names have the same words as a cell. */
export interface NameMatch {
  /** In any order. */
  students: RosterEntry[];
  /** Those whose words are in the same order, too. "Ruiz, Ana" is in the order of "Ana Ruiz". */
  inOrder: RosterEntry[];
  words: string[];
}

/** Looks up the students of one class. */
export interface Directory {
  byName(text: string): NameMatch;
  /** The address may stand among other words. */
  byEmail(text: string): RosterEntry | undefined;
  byNumber(text: string): RosterEntry[];
  /** Those whose names hold these words, or are held in them, or differ by a slip. */
  resembling(words: string[]): RosterEntry[];
}

const EMAIL = /[^\s<>(),;"]+@[^\s<>(),;"]+/;
/** Longer text is prose. */
const MAX_NAME_LENGTH = 400;

export const emailIn = (text: string): string | undefined =>
  text.length <= MAX_NAME_LENGTH && text.includes('@')
    ? EMAIL.exec(text)?.[0].toLowerCase()
    : undefined;

/** Spreadsheets drop the zeros that a number starts with. */
const numberKey = (text: string): string =>
  wordsOf(text)
    .join('')
    .replace(/^0+(?=.)/, '');

function nameWords(text: string): string[] {
  if (text.length > MAX_NAME_LENGTH) return [];
  const name = text.replace(/^\d{1,3}[.)-]*\s+(?=\D)/, '');
  const [last = '', ...first] = (name.includes('@') ? name.replace(EMAIL, '') : name).split(',');
  return wordsOf(`${first.join(' ')} ${last}`);
}

const anyOrder = (words: string[]): string => [...words].sort().join(' ');

function indexBy(
  roster: readonly RosterEntry[],
  keyOf: (entry: RosterEntry) => string,
): Map<string, RosterEntry[]> {
  const index = new Map<string, RosterEntry[]>();
  for (const entry of roster) {
    const key = keyOf(entry);
    if (key) index.set(key, [...(index.get(key) ?? []), entry]);
  }
  return index;
}

const withoutInnerVowels = (word: string): string => word.replace(/(?!^)[aeiouy]/g, '');

/** An initial, a short form such as "Ben", a slip after the first letters, or "Mueller" for "Müller". */
const isAlike = (a: string, b: string): boolean =>
  a.startsWith(b) ||
  b.startsWith(a) ||
  (a.length > 3 &&
    (a.slice(0, 3) === b.slice(0, 3) || withoutInnerVowels(a) === withoutInnerVowels(b)));

const fitsIn = (few: string[], many: string[]): boolean =>
  few.some((word) => many.includes(word)) &&
  few.every((word) => many.some((other) => isAlike(word, other)));

export function directoryOf(roster: readonly RosterEntry[]): Directory {
  // Pupils choose their display names, so the teacher's own names come first.
  const spellings = [nameOf, ({ displayName }: RosterEntry['student']) => displayName].map((of) => {
    const words = new Map(roster.map((entry) => [entry, nameWords(of(entry.student))]));
    return { words, index: indexBy(roster, (entry) => anyOrder(words.get(entry) ?? [])) };
  });
  const emails = indexBy(roster, ({ student }) => student.email?.toLowerCase() ?? '');
  const numbers = indexBy(roster, ({ student }) => numberKey(student.studentNumber ?? ''));
  const known = new Map<string, NameMatch>();

  function match(text: string): NameMatch {
    const words = nameWords(text);
    const key = anyOrder(words);
    const spelling = spellings.find(({ index }) => index.has(key));
    const students = spelling?.index.get(key) ?? [];
    const inOrder = students.filter((entry) => spelling?.words.get(entry)?.join() === words.join());
    return { students, inOrder, words };
  }

  return {
    byName(text) {
      const found = known.get(text) ?? match(text);
      known.set(text, found);
      return found;
    },
    byEmail: (text) => emails.get(emailIn(text) ?? '')?.[0],
    byNumber: (text) => numbers.get(numberKey(text)) ?? [],
    resembling: (words) =>
      roster.filter((entry) =>
        spellings.some((spelling) => {
          const own = spelling.words.get(entry) ?? [];
          return fitsIn(words, own) || fitsIn(own, words);
        }),
      ),
  };
}
