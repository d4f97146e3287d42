import { clockOf, dayOf, END_OF_DAY } from '@/locales/formats';

// A due date is one instant for everyone. Each device shows it in its own time zone.

const DAY_MS = 24 * 60 * 60 * 1000;

/** Midnight belongs to the day that it ends, so that nobody takes it for the next evening. */
export const lastMomentOf = (dueAt: string): Date => new Date(Date.parse(dueAt) - 1);

/** In calendar days here, which are not all 24 hours long. */
export function daysUntil(dueAt: string, now: Date): number {
  return (Date.parse(dayOf(lastMomentOf(dueAt))) - Date.parse(dayOf(now))) / DAY_MS;
}

export const isPast = (dueAt: string, now: Date): boolean => Date.parse(dueAt) <= now.getTime();

export const isWithinAWeekOf = (time: string, now: Date): boolean =>
  Math.abs(Date.parse(time) - now.getTime()) < 7 * DAY_MS;

export function timeKindOf(dueAt: string): 'endOfDay' | 'midnight' | 'time' {
  const time = clockOf(new Date(dueAt));
  return time === END_OF_DAY ? 'endOfDay' : time === '00:00' ? 'midnight' : 'time';
}
