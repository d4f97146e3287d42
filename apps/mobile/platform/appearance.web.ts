import type { AppearanceSettings } from './appearance';

/** Dialogs are mounted outside the app's root element, so the document needs the colours too. */
export function applyAppearance({ choice, background, variables }: AppearanceSettings): void {
  const { style } = document.documentElement;
  style.colorScheme = choice === 'system' ? 'light dark' : choice;
  for (const [name, value] of Object.entries(variables)) style.setProperty(name, value);
  // The status bar of the installed app.
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', background);
}

/** Tells screen readers and spelling checkers. */
export function applyLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
