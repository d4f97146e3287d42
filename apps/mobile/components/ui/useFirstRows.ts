import { useDeferredValue } from 'react';

/** All the rows, but in a screen's first frame only as many as fill it. The rest follow at once. */
export function useFirstRows<Row>(rows: readonly Row[], count: number): readonly Row[] {
  return useDeferredValue(true, rows.length <= count) ? rows : rows.slice(0, count);
}
