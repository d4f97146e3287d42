import { useTranslation } from 'react-i18next';
import { createFormats, type Formats } from '@/locales/formats';

const byLocale = new Map<string, Formats>();

/** Dates, times, numbers and sizes in the user's locale. */
export function useFormats(): Formats {
  const { i18n } = useTranslation();
  const locale = i18n.language;
  const formats = byLocale.get(locale) ?? createFormats(locale, i18n.getFixedT(locale));
  byLocale.set(locale, formats);
  return formats;
}
