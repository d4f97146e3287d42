import type { Group } from '@textbook/contract';
import type { LibraryBook, LibrarySubject } from './subjects';

/** `null` lets everything through. */
export interface LibraryFilter {
  subjectKey: string | null;
  groupId: string | null;
}

export const noFilter: LibraryFilter = { subjectKey: null, groupId: null };

type NamedGroup = Pick<Group, 'id' | 'name' | 'term'>;

/** Where books without a class stand: the user's own uploads, and copies that are no longer shared. */
const classless = ['private', 'kept'] as const;
type Shelf = NamedGroup | (typeof classless)[number];

export type LibraryRow = { key: string } & (
  | { kind: 'subject'; subject: LibrarySubject }
  | { kind: 'shelf'; shelf: Shelf }
  | { kind: 'book'; book: LibraryBook; subject: LibrarySubject }
);

const shelfId = (shelf: Shelf): string => (typeof shelf === 'string' ? shelf : shelf.id);

function booksByShelf(books: LibraryBook[], groupIds: Set<string>): Map<string, LibraryBook[]> {
  const shelves = new Map<string, LibraryBook[]>();
  for (const book of [...books].reverse()) {
    const classes = book.groupIds.filter((id) => groupIds.has(id));
    for (const id of classes.length > 0 ? classes : [book.shared ? 'private' : 'kept']) {
      const shelf = shelves.get(id) ?? [];
      shelf.push(book);
      shelves.set(id, shelf);
    }
  }
  return shelves;
}

/** The library as one flat list: each subject, its classes in the order given, and their books, newest first. */
export function listRows(
  subjects: readonly LibrarySubject[],
  groups: readonly NamedGroup[],
  filter: LibraryFilter,
): LibraryRow[] {
  const groupIds = new Set(groups.map(({ id }) => id));
  const shelves = [...groups, ...classless].filter(
    (shelf) => filter.groupId === null || shelfId(shelf) === filter.groupId,
  );

  return subjects
    .filter(({ key }) => filter.subjectKey === null || key === filter.subjectKey)
    .flatMap((subject) => {
      const books = booksByShelf(subject.books, groupIds);
      const rows = shelves.flatMap((shelf): LibraryRow[] => {
        const key = `${shelfId(shelf)}/${subject.key}`;
        const cards = books
          .get(shelfId(shelf))
          ?.map((book): LibraryRow => ({ kind: 'book', key: `${book.id}/${key}`, book, subject }));
        return cards ? [{ kind: 'shelf', key, shelf }, ...cards] : [];
      });
      if (rows.length === 0 && filter.groupId !== null) return [];
      return [{ kind: 'subject', key: `/${subject.key}`, subject }, ...rows];
    });
}
