import type { Slot } from '@textbook/contract';

export type Period = Pick<Slot, 'weekday' | 'start' | 'end'>;

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const LAST_MINUTE = 24 * 60 - 1;

export const weekdayOf = (date: Date): number => date.getDay() || 7;

/** `HH:MM` as minutes since midnight. */
export function toMinutes(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

export function toClock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A class that starts as another ends does not overlap it. */
export function overlap(a: Period, b: Period): boolean {
  return a.weekday === b.weekday && a.start < b.end && b.start < a.end;
}

/** A timetable is typed in order, so a new slot follows the one saved last, and is as long. */
export function suggestPeriod(slots: readonly (Period & Pick<Slot, 'updatedAt'>)[]): Period {
  const [last] = [...slots].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  const morning = { weekday: 1, start: '09:00', end: '10:00' };
  if (!last) return morning;
  const end = 2 * toMinutes(last.end) - toMinutes(last.start);
  if (end > LAST_MINUTE) return { ...morning, weekday: (last.weekday % 7) + 1 };
  return { weekday: last.weekday, start: last.end, end: toClock(end) };
}
