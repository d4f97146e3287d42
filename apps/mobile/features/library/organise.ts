import type { Subject } from '@textbook/contract';
import { selectRecords, type Account } from '@/data';
import { newId } from '@/platform/ids';
import { subjectKey, subjectPlacementId, type LibraryBook, type LibrarySubject } from './subjects';

type Look = Pick<Subject, 'name' | 'color'>;

/** Adds a subject, or changes one from what its form opened with. A subject that a teacher named becomes the user's own. */
export async function saveSubject(
  account: Account,
  look: Look,
  subject?: LibrarySubject,
): Promise<string> {
  const [subjectId = newId()] = subject?.ids ?? [];
  if (!subject?.ids.length) await account.save('subjects', { id: subjectId, ...look });
  else
    for (const id of subject.ids)
      await account.update('subjects', { id, name: subject.name, color: subject.color }, look);
  // Books that are here by name, and those to come, would be left behind under the old one.
  if (subject && subjectKey(look.name) !== subject.key) {
    const moved = [subjectPlacementId(subject.key), ...subject.books.map(({ id }) => id)];
    await account.save('placements', ...moved.map((id) => ({ id, subjectId })));
  }
  return subjectId;
}

/** Its books go back to the subjects that they came with. */
export function deleteSubject(account: Account, { ids }: LibrarySubject): Promise<void> {
  const own = selectRecords(account.store.getState(), 'subjects');
  return account.remove('subjects', ...own.filter(({ id }) => ids.includes(id)));
}

export async function moveBook(
  account: Account,
  book: LibraryBook,
  to: LibrarySubject,
): Promise<void> {
  const { name, color, ids, key, formerKeys } = to;
  const isHome = [key, ...formerKeys].includes(subjectKey(book.subject));
  const subjectId = isHome ? null : (ids[0] ?? (await saveSubject(account, { name, color })));
  await account.save('placements', { id: book.id, subjectId });
}
