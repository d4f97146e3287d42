import { foldQuery } from '@textbook/book-text';
import type { Placement, Subject } from '@textbook/contract';
import type { Option } from '@/components/ui';
import { byName } from '@/locales/formats';

export const subjectColors = {
  sky: '#27b1fa',
  green: '#2faf7f',
  yellow: '#fcc245',
  orange: '#f67c15',
  red: '#e5484d',
  pink: '#ec6cb9',
  violet: '#9b7bf5',
  teal: '#1fc2c2',
} as const;

/** What the library needs of a material, or of the copy of one that is no longer shared. */
export interface LibraryBook {
  id: string;
  subject: string;
  groupIds: readonly string[];
  createdAt: string;
  shared: boolean;
}

/** A heading of the library: a subject of the user's own, or one that a teacher named. */
export interface LibrarySubject {
  key: string;
  name: string;
  color: string;
  /** The user's records of it. Two devices that are offline can each make one. */
  ids: string[];
  /** Oldest first. */
  books: LibraryBook[];
}

/** "Biology" and " BIOLOGY" are one subject. */
export const subjectKey = (name: string): string => foldQuery(name) || name;

/** The colour that the others use least. Of several, the name picks one, so most keep theirs. */
export function freeColor(others: Iterable<LibrarySubject>, key = ''): string {
  const uses = new Map<string, number>();
  for (const { color } of others) uses.set(color, (uses.get(color) ?? 0) + 1);
  const colors = Object.values(subjectColors);
  const first = [...key].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % colors.length;
  return [...colors.slice(first), ...colors.slice(0, first)].reduce((best, color) =>
    (uses.get(color) ?? 0) < (uses.get(best) ?? 0) ? color : best,
  );
}

type Named = (name: string, color?: string) => LibrarySubject;

/** Finds subjects by any spelling of their name, and adds to `byKey` those that it lacks. */
function finderIn(byKey: Map<string, LibrarySubject>): Named {
  const bySpelling = new Map<string, LibrarySubject>();
  return (name, color) => {
    const known = bySpelling.get(name);
    if (known) return known;
    const key = subjectKey(name);
    const subject = byKey.get(key) ?? {
      key,
      name,
      color: color ?? freeColor(byKey.values(), key),
      ids: [],
      books: [],
    };
    byKey.set(key, subject);
    bySpelling.set(name, subject);
    return subject;
  };
}

const keyed = (subjects: readonly LibrarySubject[]): Map<string, LibrarySubject> =>
  new Map(subjects.map((subject) => [subject.key, subject]));

/** The subject of this name, or a new one that would stand beside the others. */
export const subjectNamed = (name: string, among: readonly LibrarySubject[]): LibrarySubject =>
  finderIn(keyed(among))(name);

/** Names that are not among the subjects get the free colours, in the order given. */
export function colorsOf(
  names: readonly string[],
  among: readonly LibrarySubject[],
): (name: string) => string {
  const named = finderIn(keyed(among));
  names.forEach((name) => named(name));
  return (name) => named(name).color;
}

const oldestFirst = (a: LibraryBook, b: LibraryBook): number =>
  Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt);

/** Puts each book under the subject that the user moved it to, or else the one it came with. */
export function sortIntoSubjects(
  books: readonly LibraryBook[],
  own: readonly Pick<Subject, 'id' | 'name' | 'color'>[],
  placements: readonly Pick<Placement, 'id' | 'subjectId'>[],
): LibrarySubject[] {
  const byKey = new Map<string, LibrarySubject>();
  const named = finderIn(byKey);
  const byId = new Map(own.map(({ id, name, color }) => [id, named(name, color)]));
  byId.forEach((subject, id) => subject.ids.push(id));
  const moved = new Map(placements.map(({ id, subjectId }) => [id, byId.get(subjectId ?? '')]));
  // In this order a subject keeps the spelling and the colour that it first arrived with.
  for (const book of [...books].sort(oldestFirst)) {
    (moved.get(book.id) ?? named(book.subject)).books.push(book);
  }
  return [...byKey.values()].sort((a, b) => byName(a.name, b.name));
}

export const subjectOptions = (subjects: readonly LibrarySubject[]): Option<string>[] =>
  subjects.map(({ key, name, color }) => ({ value: key, label: name, color }));
