import type { Book } from '@textbook/book-text';
import { maxCount, type Annotation } from '@textbook/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { newId } from '@/platform/ids';
import { passageForPage } from './pageWords';

export type Draft = Pick<Annotation, 'page' | 'kind'> &
  Partial<Pick<Annotation, 'id' | 'color' | 'rects' | 'text' | 'passage'>>;

/** Each write resolves to whether it was saved, and has said so if it was not. */
export interface Annotations {
  /** In the order of the book. */
  all: readonly Annotation[];
  /** Adds `draft` with `changes`. With an `id` it is a mark, and only `changes` are written, with an undo. */
  save: (draft: Draft, changes?: Partial<Draft>) => Promise<boolean>;
  remove: (...annotations: Annotation[]) => Promise<boolean>;
  /** Makes a bookmark, or a note on a whole page, belong to what its page has now. */
  keepOnPage: (mark: Annotation) => Promise<boolean>;
  toggleBookmark: (page: number) => Promise<boolean>;
}

const topOf = ({ rects }: Annotation): number => rects[0]?.y ?? 0;

export function useAnnotations(materialId: string, book: Book): Annotations {
  const { t } = useTranslation('reader');
  const account = useAccount();
  const records = useRecords('annotations', materialId);
  const all = useMemo(
    () =>
      [...records].sort((a, b) => a.page - b.page || topOf(a) - topOf(b) || (a.id < b.id ? -1 : 1)),
    [records],
  );

  async function attempt(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch {
      toast.error(t('marks.notSaved'));
      return false;
    }
  }

  function offerUndo(message: string, undo: () => Promise<void>): void {
    const onPress = (): Promise<boolean> => attempt(undo());
    toast.info(message, { label: t('undo', { ns: 'common' }), onPress });
  }

  const wordsOn = (page: number): Promise<string | null> =>
    book.page(page).then(passageForPage, () => null);

  async function save(draft: Draft, changes: Partial<Draft> = {}): Promise<boolean> {
    if ((draft.rects?.length ?? 0) > maxCount.rects) {
      toast.error(t('marks.tooLong'));
      return false;
    }
    const before = { ...draft, id: draft.id ?? newId(), materialId };
    const after = { ...before, ...changes };
    if (!draft.id) {
      const passage = after.rects?.length ? after.passage : await wordsOn(after.page);
      return attempt(account.save('annotations', { ...after, passage }));
    }
    const saved = await attempt(account.update('annotations', before, after));
    if (saved) offerUndo(t('marks.changed'), () => account.update('annotations', after, before));
    return saved;
  }

  async function remove(...annotations: Annotation[]): Promise<boolean> {
    const removed = await attempt(account.remove('annotations', ...annotations));
    const [first] = annotations;
    if (removed && first)
      offerUndo(t(`marks.removed.${first.kind}`), () =>
        account.restore('annotations', ...annotations),
      );
    return removed;
  }

  return {
    all,
    save,
    remove,
    keepOnPage: async (mark) => save(mark, { passage: await wordsOn(mark.page) }),
    toggleBookmark(page) {
      // Two devices can each have bookmarked the page while offline.
      const here = all.filter((other) => other.kind === 'bookmark' && other.page === page);
      return here.length > 0 ? remove(...here) : save({ kind: 'bookmark', page });
    },
  };
}
