import { useEffect, useState } from 'react';

interface Resolved<Value> {
  /** What the present `load` gave. */
  value?: Value;
  /** The same, or while that is on its way, what the one before it gave. */
  latest?: Value;
  failed: boolean;
}

/** Runs a memoised `load` whenever it changes, and drops the answers of those it replaced. */
export function useResolved<Value>(load: () => Promise<Value> | undefined): Resolved<Value> {
  const [settled, setSettled] = useState<{ load: unknown; value?: Value; failed: boolean }>();

  useEffect(() => {
    let wanted = true;
    load()?.then(
      (value) => wanted && setSettled({ load, value, failed: false }),
      () => wanted && setSettled({ load, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [load]);

  const current = settled?.load === load ? settled : undefined;
  return { value: current?.value, latest: settled?.value, failed: current?.failed ?? false };
}
