import type { TFunction } from 'i18next';
import type { Formats } from '@/locales/formats';
import { daysUntil, isPast, lastMomentOf, timeKindOf } from './dueDates';

const NEAR_DAYS = { '-1': 'yesterday', '0': 'today', '1': 'tomorrow' } as const;

/** `Due Friday`, `Due today, 9:00 AM`, `Was due Jan 4, 2027 at midnight`. */
export function describeDue(
  dueAt: string,
  now: Date,
  t: TFunction<'due'>,
  formats: Formats,
): string {
  const days = daysUntil(dueAt, now);
  const moment = lastMomentOf(dueAt);
  const near = NEAR_DAYS[String(days) as keyof typeof NEAR_DAYS];
  const far = (): string =>
    days > 0 && days < 7 ? formats.weekday(moment.getDay() || 7) : formats.date(moment);
  const day = near ? t(`when.${near}`) : far();

  const kind = timeKindOf(dueAt);
  const key = kind === 'midnight' ? 'when.midnight' : 'when.at';
  const when = kind === 'endOfDay' ? day : t(key, { day, time: formats.time(dueAt) });
  return t(isPast(dueAt, now) ? 'when.past' : 'when.due', { when });
}
