import type { TFunction } from 'i18next';

/** A moment, as a Date, milliseconds or an ISO timestamp; or a calendar day, as `YYYY-MM-DD`. */
type When = Date | number | string;

export interface Formats {
  /** `Jan 6, 2027` */
  date(when: When): string;
  /** `9:05 AM` */
  time(when: When): string;
  /** `Jan 6, 2027, 9:05 AM` */
  dateTime(when: When): string;
  /** A time of day that is stored as `HH:MM`. */
  clock(time: string): string;
  /** The same, to the hour: `9 AM`. */
  hour(time: string): string;
  /** The name of a weekday, where Monday is 1. */
  weekday(day: number, length?: 'long' | 'short' | 'narrow'): string;
  /** `just now`, `5 min ago`, `3 h ago`, `yesterday`, and then the date. */
  ago(when: When, now?: number): string;
  /** With exactly `decimals` places if given, and otherwise with up to two. */
  number(value: number, decimals?: number): string;
  /** `28.8%` for 28.8. */
  percent(value: number, decimals?: number): string;
  /** `1.4 MB` */
  bytes(size: number): string;
}

const MINUTE = 60_000;
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB'];

/** The order of names and titles, in which "Year 9" comes before "Year 10". */
export const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** A bare day means that day here. `new Date` alone would read it as midnight in Greenwich. */
export function toDate(when: When): Date {
  return new Date(typeof when === 'string' && !when.includes('T') ? `${when}T00:00` : when);
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The local day of a moment, as `YYYY-MM-DD`. */
export function dayOf(date: Date): string {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** As a deadline it means the whole of that minute, and is not shown. */
export const END_OF_DAY = '23:59';

/** The local time of a moment, as `HH:MM`. */
export function clockOf(date: Date): string {
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** Building a formatter costs far more than using one, and lists format on every row. */
function cached<Options, Formatter>(
  build: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const built = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = built.get(key) ?? build(options);
    built.set(key, formatter);
    return formatter;
  };
}

export function createFormats(locale: string, t: TFunction): Formats {
  const dates = cached(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );
  const numbers = cached(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  const day = { day: 'numeric', month: 'short' } as const;
  const date = { ...day, year: 'numeric' } as const;
  const time = { hour: 'numeric', minute: '2-digit' } as const;
  const places = (decimals?: number): Intl.NumberFormatOptions => ({
    minimumFractionDigits: decimals ?? 0,
    maximumFractionDigits: decimals ?? 2,
  });

  return {
    date: (when) => dates(date).format(toDate(when)),
    time: (when) => dates(time).format(toDate(when)),
    dateTime: (when) => dates({ ...date, ...time }).format(toDate(when)),
    clock: (clock) => dates(time).format(toDate(`2024-01-01T${clock}`)),
    hour: (clock) => dates({ hour: 'numeric' }).format(toDate(`2024-01-01T${clock}`)),
    // 1 January 2024 was a Monday.
    weekday: (number, weekday = 'long') => dates({ weekday }).format(new Date(2024, 0, number)),
    ago(when, now = Date.now()) {
      const then = toDate(when);
      const minutes = Math.floor((now - then.getTime()) / MINUTE);
      if (minutes < 1) return t('time.now');
      if (minutes < 60) return t('time.minutes', { count: minutes });
      if (minutes < 24 * 60) return t('time.hours', { count: Math.floor(minutes / 60) });
      const today = new Date(now);
      const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
      if (then >= yesterday) return t('time.yesterday');
      return dates(then.getFullYear() === today.getFullYear() ? day : date).format(then);
    },
    number: (value, decimals) => numbers(places(decimals)).format(value),
    percent: (value, decimals = 1) =>
      numbers({ style: 'percent', ...places(decimals) }).format(value / 100),
    bytes(size) {
      // 999.95 and up would be shown as 1,000.
      const power = BYTE_UNITS.findIndex((unit, at) => size < 999.95 * 1000 ** at || unit === 'GB');
      const amount = numbers({ maximumFractionDigits: 1 }).format(size / 1000 ** power);
      return `${amount}\u00a0${BYTE_UNITS[power]}`;
    },
  };
}
