import { i18n, useLanguage } from '@/locales';
import { createFormats, type Formats } from '@/locales/formats';

const byLocale = new Map<string, Formats>();

/** Dates, times, numbers and sizes in the user's locale. */
export function useFormats(): Formats {
  const locale = useLanguage();
  const formats = byLocale.get(locale) ?? createFormats(locale, i18n.getFixedT(locale));
  byLocale.set(locale, formats);
  return formats;
}
