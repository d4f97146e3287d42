import { foldQuery } from '@textbook/book-text';
import type { Placement, Subject } from '@textbook/contract';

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
  books: LibraryBook[];
}

/** "Biology" and " BIOLOGY" are one subject. */
export const subjectKey = (name: string): string => foldQuery(name) || name;

export const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** The same on every device, without being stored. */
function defaultColor(key: string): string {
  const colors = Object.values(subjectColors);
  let sum = 0;
  for (const character of key) sum += character.charCodeAt(0);
  return colors[sum % colors.length] ?? subjectColors.sky;
}

/** Puts each book under the subject that the user moved it to, or else the one it came with. */
export function sortIntoSubjects(
  books: readonly LibraryBook[],
  own: readonly Pick<Subject, 'id' | 'name' | 'color'>[],
  placements: readonly Pick<Placement, 'id' | 'subjectId'>[],
): LibrarySubject[] {
  const byKey = new Map<string, LibrarySubject>();
  const bySpelling = new Map<string, LibrarySubject>();
  const named = (name: string, color?: string): LibrarySubject => {
    let subject = bySpelling.get(name);
    if (subject) return subject;
    const key = subjectKey(name);
    subject = byKey.get(key) ?? {
      key,
      name,
      color: color ?? defaultColor(key),
      ids: [],
      books: [],
    };
    byKey.set(key, subject);
    bySpelling.set(name, subject);
    return subject;
  };

  const byId = new Map(own.map(({ id, name, color }) => [id, named(name, color)]));
  byId.forEach((subject, id) => subject.ids.push(id));
  const moved = new Map(placements.map(({ id, subjectId }) => [id, byId.get(subjectId ?? '')]));
  for (const book of books) (moved.get(book.id) ?? named(book.subject)).books.push(book);
  return [...byKey.values()].sort((a, b) => byName(a.name, b.name));
}
