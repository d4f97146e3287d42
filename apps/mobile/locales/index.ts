import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';

const resources = { en, es };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/**
 * The locale for a choice of language. It keeps the device's region where the device speaks that
 * language, so that a British phone shows British dates.
 */
export function localeFor(choice: Language | 'system', device: Locale[]): string {
  const wanted: string[] = choice === 'system' ? Object.keys(resources) : [choice];
  const match = device.find(({ languageCode }) => wanted.includes(languageCode ?? ''));
  return match?.languageTag ?? wanted[0] ?? 'en';
}

/** For code outside components. Components use `useTranslation`, which follows a change of language. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: localeFor('system', getLocales()),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});

function watchLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** For what needs no words: `useTranslation` copies the whole instance for each row that mounts. */
export const useLanguage = (): string => useSyncExternalStore(watchLanguage, () => i18n.language);
