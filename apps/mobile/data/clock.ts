/** The server's time as well as the device can tell it. */
export interface Clock {
  now(): Date;
  /** An `updatedAt` later than `previous` and than every edit before it, whatever the clock does. */
  editTime(previous?: string): string;
}

export function createClock(deviceTime: () => number, offset: () => number): Clock {
  const now = (): Date => new Date(deviceTime() + offset());
  let last = 0;
  return {
    now,
    editTime(previous) {
      last = Math.max(now().getTime(), last + 1, previous ? Date.parse(previous) + 1 : 0);
      return new Date(last).toISOString();
    },
  };
}
