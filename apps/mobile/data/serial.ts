export type Serial = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs work one piece at a time, in the order given. A failure does not stop what follows. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Callers share the next run that has not begun, so each gets a result newer than its call. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  const serial = createSerial();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= serial(() => {
      next = null;
      return work();
    }));
}
