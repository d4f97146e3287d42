import { maxCount, type Annotation } from '@textbook/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { newId } from '@/platform/ids';

export type Draft = Pick<Annotation, 'page' | 'kind'> &
  Partial<Pick<Annotation, 'id' | 'color' | 'rects' | 'text' | 'passage'>>;

/** Each write resolves to whether it was saved, and has said so if it was not. */
export interface Annotations {
  /** In the order of the book. */
  all: readonly Annotation[];
  /** Adds a mark, or with an `id` changes one and offers to undo that. */
  save: (draft: Draft) => Promise<boolean>;
  remove: (...annotations: Annotation[]) => Promise<boolean>;
  toggleBookmark: (page: number) => Promise<boolean>;
}

const topOf = ({ rects }: Annotation): number => rects[0]?.y ?? 0;

export function useAnnotations(materialId: string): Annotations {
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

  function offerUndo(message: string, before: Annotation[]): void {
    const onPress = (): Promise<boolean> => attempt(account.save('annotations', ...before));
    toast.info(message, { label: t('undo', { ns: 'common' }), onPress });
  }

  async function save({ id = newId(), ...draft }: Draft): Promise<boolean> {
    if ((draft.rects?.length ?? 0) > maxCount.rects) {
      toast.error(t('marks.tooLong'));
      return false;
    }
    const before = all.find((other) => other.id === id);
    const saved = await attempt(account.save('annotations', { ...draft, id, materialId }));
    if (saved && before) offerUndo(t('marks.changed'), [before]);
    return saved;
  }

  async function remove(...annotations: Annotation[]): Promise<boolean> {
    const removed = await attempt(account.remove('annotations', ...annotations));
    const [first] = annotations;
    if (removed && first) offerUndo(t(`marks.removed.${first.kind}`), annotations);
    return removed;
  }

  return {
    all,
    save,
    remove,
    toggleBookmark(page) {
      // Two devices can each have bookmarked the page while offline.
      const here = all.filter((other) => other.kind === 'bookmark' && other.page === page);
      return here.length > 0 ? remove(...here) : save({ kind: 'bookmark', page });
    },
  };
}
