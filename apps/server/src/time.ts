export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Servers' clocks differ a little. A date further ahead than this came from a wrong clock. */
export const MAX_SKEW_MS = 5 * MINUTE;

/** A deleted comment is never served, but the school may need it in a case of bullying. */
export const ERASURE_DELAY_MS = 30 * DAY;

/** Instants are stored in this one form, in which they compare as text. */
export const isoTime = (ms: number): string => new Date(ms).toISOString();
export const fromNow = (ms: number): string => isoTime(Date.now() + ms);
export const now = (): string => fromNow(0);

/** For an instant with any offset. */
export const inUtc = (written: string | null): string | null =>
  written && isoTime(Date.parse(written));

export const later = (a: string, b: string): string => (a > b ? a : b);
