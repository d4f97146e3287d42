import pLimit from 'p-limit';

/** Callers share the next run that has not begun, so each gets a result newer than its call. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  const serial = pLimit(1);
  let next: Promise<void> | null = null;
  return () =>
    (next ??= serial(() => {
      next = null;
      return work();
    }));
}
