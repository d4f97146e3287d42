import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle, Segmented } from '@/components/ui';
import { useLook } from './useLook';

const THEMES = ['system', 'light', 'dark'] as const;

/** Each in its own language, for someone who cannot read the current one. */
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function LookChoices(): ReactNode {
  const { t } = useTranslation('settings');
  const [theme, setTheme] = useLook('theme');
  const [language, setLanguage] = useLook('language');
  return (
    <>
      <SectionTitle title={t('appearance')} />
      <Segmented
        label={t('theme.label')}
        options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <Segmented
        label={t('language.label')}
        options={[{ value: 'system', label: t('language.system') }, ...LANGUAGES]}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}
