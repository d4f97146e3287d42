import { foldQuery } from '@textbook/book-text';
import type { Placement, Subject } from '@textbook/contract';
import type { Option } from '@/components/ui';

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

export const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** The same on every device, without being stored. */
function defaultColor(key: string): string {
  const colors = Object.values(subjectColors);
  let sum = 0;
  for (const character of key) sum += character.charCodeAt(0);
  return colors[sum % colors.length] ?? subjectColors.sky;
}

export function subjectNamed(name: string, color?: string): LibrarySubject {
  const key = subjectKey(name);
  return { key, name, color: color ?? defaultColor(key), ids: [], books: [] };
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
  const bySpelling = new Map<string, LibrarySubject>();
  const named = (name: string, color?: string): LibrarySubject => {
    const known = bySpelling.get(name);
    if (known) return known;
    const fresh = subjectNamed(name, color);
    const subject = byKey.get(fresh.key) ?? fresh;
    byKey.set(subject.key, subject);
    bySpelling.set(name, subject);
    return subject;
  };

  const byId = new Map(own.map(({ id, name, color }) => [id, named(name, color)]));
  byId.forEach((subject, id) => subject.ids.push(id));
  const moved = new Map(placements.map(({ id, subjectId }) => [id, byId.get(subjectId ?? '')]));
  // In this order a subject keeps the spelling that it first arrived with.
  for (const book of [...books].sort(oldestFirst)) {
    (moved.get(book.id) ?? named(book.subject)).books.push(book);
  }
  return [...byKey.values()].sort((a, b) => byName(a.name, b.name));
}

export function unusedColor(subjects: readonly LibrarySubject[]): string {
  const used = new Set(subjects.map(({ color }) => color));
  return Object.values(subjectColors).find((color) => !used.has(color)) ?? subjectColors.sky;
}

export const subjectOptions = (subjects: readonly LibrarySubject[]): Option<string>[] =>
  subjects.map(({ key, name, color }) => ({ value: key, label: name, color }));
