export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Instants are stored in this one form, in which they compare as text. */
export const isoTime = (ms: number): string => new Date(ms).toISOString();
export const fromNow = (ms: number): string => isoTime(Date.now() + ms);
export const now = (): string => fromNow(0);

/** For an instant with any offset. */
export const inUtc = (written: string | null): string | null =>
  written && isoTime(Date.parse(written));

export const later = (a: string, b: string): string => (a > b ? a : b);
export const earlier = (a: string, b: string): string => (a < b ? a : b);
