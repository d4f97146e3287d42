import { foldQuery } from '@textbook/book-text';
import type { Placement, Subject } from '@textbook/contract';
import type { Option } from '@/components/ui';
import { labelColors } from '@/contexts/tokens';
import { byName } from '@/locales/formats';

/** What the library needs of a material, or of the copy of one that is no longer shared. */
export interface LibraryBook {
  id: string;
  subject: string;
  groupIds: readonly string[];
  createdAt: string;
  shared: boolean;
  /** Neither the material nor a copy is left, only the user's notes. */
  onlyNotes?: boolean;
}

/** A heading of the library: a subject of the user's own, or one that a teacher named. */
export interface LibrarySubject {
  key: string;
  name: string;
  color: string;
  /** The user's records of it. Two devices that are offline can each make one. */
  ids: string[];
  /** The keys of the teachers' subjects that the user renamed to this one. */
  formerKeys: string[];
  /** Oldest first. */
  books: LibraryBook[];
}

/** "Biology" and " BIOLOGY" are one subject. */
export const subjectKey = (name: string): string => foldQuery(name) || name;

/**
 * The id of the placement that moves a teacher's whole subject, books to come included. It is the
 * 128-bit FNV-1a hash of the key, so all devices agree on it. It is stored, and must never change.
 */
export function subjectPlacementId(key: string): string {
  let hash = 0x6c62272e07bb014262b821756295c58dn;
  for (const letter of key) {
    hash = BigInt.asUintN(128, (hash ^ BigInt(letter.codePointAt(0) ?? 0)) * (2n ** 88n + 0x13bn));
  }
  const digits = hash.toString(16).padStart(32, '0');
  return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The colour that the others use least. Of several, the name picks one, so most keep theirs. */
export function freeColor(others: Iterable<LibrarySubject>, key = ''): string {
  const uses = new Map<string, number>();
  for (const { color } of others) uses.set(color, (uses.get(color) ?? 0) + 1);
  const colors = Object.values(labelColors);
  const first = [...key].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % colors.length;
  return [...colors.slice(first), ...colors.slice(0, first)].reduce((best, color) =>
    (uses.get(color) ?? 0) < (uses.get(best) ?? 0) ? color : best,
  );
}

interface Finder {
  /** Finds a subject by any spelling of its name or a former one, and adds one that is lacking. */
  named: (name: string, color?: string) => LibrarySubject;
  all: LibrarySubject[];
}

function finderAmong(subjects: readonly LibrarySubject[]): Finder {
  const all = [...subjects];
  const bySpelling = new Map<string, LibrarySubject>();
  const named: Finder['named'] = (name, color) => {
    const known = bySpelling.get(name);
    if (known) return known;
    const key = subjectKey(name);
    let subject = all.find((one) => one.key === key || one.formerKeys.includes(key));
    if (!subject) {
      subject = {
        key,
        name,
        color: color ?? freeColor(all, key),
        ids: [],
        formerKeys: [],
        books: [],
      };
      all.push(subject);
    }
    bySpelling.set(name, subject);
    return subject;
  };
  return { named, all };
}

/** The subject of this name, or a new one that would stand beside the others. */
export const subjectNamed = (name: string, among: readonly LibrarySubject[]): LibrarySubject =>
  finderAmong(among).named(name);

/** Names that are not among the subjects keep the colour `shown` for their key, or get a free one. */
export function colorsOf(
  names: readonly string[],
  among: readonly LibrarySubject[],
  shown: Readonly<Record<string, string>> = {},
): (name: string) => string {
  const { named } = finderAmong(among);
  const colors = new Map(Object.entries(shown));
  for (const name of names) {
    const color = colors.get(subjectKey(name));
    if (color) named(name, color);
  }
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
  const { named, all } = finderAmong([]);
  const byId = new Map(own.map(({ id, name, color }) => [id, named(name, color)]));
  byId.forEach((subject, id) => subject.ids.push(id));
  const moved = new Map(placements.map(({ id, subjectId }) => [id, byId.get(subjectId ?? '')]));
  for (const key of new Set([...new Set(books.map(({ subject }) => subject))].map(subjectKey))) {
    const inUse = all.some((subject) => subject.key === key);
    if (!inUse) moved.get(subjectPlacementId(key))?.formerKeys.push(key);
  }
  // In this order a subject keeps the spelling and the colour that it first arrived with.
  for (const book of [...books].sort(oldestFirst)) {
    (moved.get(book.id) ?? named(book.subject)).books.push(book);
  }
  return all.sort((a, b) => byName(a.name, b.name));
}

export const subjectOptions = (subjects: readonly LibrarySubject[]): Option<string>[] =>
  subjects.map(({ key, name, color }) => ({ value: key, label: name, color }));
