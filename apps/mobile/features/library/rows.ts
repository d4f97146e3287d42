import type { Group } from '@textbook/contract';
import type { LibraryBook, LibrarySubject } from './subjects';

/** `null` lets everything through. */
export interface LibraryFilter {
  subjectKey: string | null;
  groupId: string | null;
}

export const noFilter: LibraryFilter = { subjectKey: null, groupId: null };

type NamedGroup = Pick<Group, 'id' | 'name' | 'term'>;

/** Where books without a class stand: the user's own uploads, and what is left of withdrawn ones. */
const classless = ['private', 'kept'] as const;

/** The classes that have a book. One that several have stands once, under all their names. */
type Shelf = NamedGroup[] | (typeof classless)[number];

export type LibraryRow = { key: string } & (
  | { kind: 'subject'; subject: LibrarySubject }
  | { kind: 'shelf'; shelf: Shelf }
  | { kind: 'book'; book: LibraryBook; subject: LibrarySubject }
);

/** The groups by id, each with its place in their order. Years of teaching make hundreds. */
type Ranked = ReadonlyMap<string, { group: NamedGroup; rank: number }>;

function shelfOf(book: LibraryBook, groups: Ranked): Shelf {
  const classes = book.groupIds
    .flatMap((id) => groups.get(id) ?? [])
    .sort((a, b) => a.rank - b.rank)
    .map(({ group }) => group);
  if (classes.length > 0) return classes;
  return book.shared ? 'private' : 'kept';
}

function shelfRows(subject: LibrarySubject, books: LibraryBook[], groups: Ranked): LibraryRow[] {
  const shelves = new Map<string, { shelf: Shelf; books: LibraryBook[] }>();
  for (const book of [...books].reverse()) {
    const shelf = shelfOf(book, groups);
    const id = typeof shelf === 'string' ? shelf : shelf.map((group) => group.id).join();
    const entry = shelves.get(id) ?? { shelf, books: [] };
    entry.books.push(book);
    shelves.set(id, entry);
  }

  const rank = (shelf: Shelf): number =>
    typeof shelf === 'string'
      ? groups.size + classless.indexOf(shelf)
      : (groups.get(shelf[0]?.id ?? '')?.rank ?? 0);
  return [...shelves]
    .sort(([, a], [, b]) => rank(a.shelf) - rank(b.shelf) || b.shelf.length - a.shelf.length)
    .flatMap(([id, entry]): LibraryRow[] => [
      { kind: 'shelf', key: `${id}/${subject.key}`, shelf: entry.shelf },
      ...entry.books.map((book): LibraryRow => ({ kind: 'book', key: book.id, book, subject })),
    ]);
}

/** The library as one flat list: each subject, its classes in the order given, and their books, newest first. */
export function listRows(
  subjects: readonly LibrarySubject[],
  groups: readonly NamedGroup[],
  { subjectKey, groupId }: LibraryFilter,
): LibraryRow[] {
  const shownGroups: Ranked = new Map(
    groups
      .filter(({ id }) => groupId === null || id === groupId)
      .map((group, rank) => [group.id, { group, rank }]),
  );
  const passes = (book: LibraryBook): boolean =>
    groupId === null || book.groupIds.includes(groupId);

  return subjects
    .filter(({ key }) => subjectKey === null || key === subjectKey)
    .flatMap((subject) => {
      const rows = shelfRows(subject, subject.books.filter(passes), shownGroups);
      if (rows.length === 0 && groupId !== null) return [];
      return [{ kind: 'subject', key: `/${subject.key}`, subject }, ...rows];
    });
}

/** `Year 9, Year 10 · Spring` */
export function nameClasses(classes: readonly NamedGroup[]): string {
  const list = (names: string[]): string => [...new Set(names)].join(', ');
  return `${list(classes.map(({ name }) => name))} · ${list(classes.map(({ term }) => term))}`;
}
