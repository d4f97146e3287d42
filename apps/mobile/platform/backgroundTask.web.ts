import type { backgroundTask as phoneTask } from './backgroundTask';

/** A tab keeps its socket while it is hidden, and a closed one cannot be woken without a vendor. */
export const backgroundTask: typeof phoneTask = {
  define: () => undefined,
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};
