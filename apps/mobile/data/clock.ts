/** The server's time as well as the device can tell it. */
export interface Clock {
  now(): Date;
  /** A time later than `previous`, and than the edits before it even if the device's clock jumps. */
  editTime(previous?: string): string;
}

/** Clocks that differ by more than this are not just measured roughly: one of them is wrong. */
export const MAX_CLOCK_SKEW_MS = 60_000;

export function createClock(deviceTime: () => number, offset: () => number): Clock {
  const now = (): Date => new Date(deviceTime() + offset());
  let last = { time: 0, offset: 0 };
  return {
    now,
    editTime(previous) {
      // Times given before a clock was corrected say nothing about the present.
      const corrected = Math.abs(offset() - last.offset) > MAX_CLOCK_SKEW_MS;
      const present = Math.max(now().getTime(), corrected ? 0 : last.time + 1);
      const time = Math.max(present, previous ? Date.parse(previous) + 1 : 0);
      // A record that a fast clock dated must not push later edits into the future too.
      last = { time: time - present > MAX_CLOCK_SKEW_MS ? present : time, offset: offset() };
      return new Date(time).toISOString();
    },
  };
}
