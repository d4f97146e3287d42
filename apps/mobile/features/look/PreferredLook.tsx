import { useLocales } from 'expo-localization';
import { useLayoutEffect, type ReactNode } from 'react';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { i18n, localeFor } from '@/locales';
import { applyLanguage } from '@/platform/appearance';
import { useLook } from './useLook';

/** Applies the theme and language that were chosen in Settings, or else the device's. */
export function PreferredLook({ children }: { children: ReactNode }): ReactNode {
  const [theme] = useLook('theme');
  const [language] = useLook('language');
  const locale = localeFor(language, useLocales());

  useLayoutEffect(() => {
    if (i18n.language !== locale) void i18n.changeLanguage(locale);
    applyLanguage(locale);
  }, [locale]);

  return <ThemeProvider choice={theme}>{children}</ThemeProvider>;
}
