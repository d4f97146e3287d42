import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface AppearanceSettings {
  choice: 'system' | 'light' | 'dark';
  background: string;
  variables: Record<string, string>;
}

/** Themes what lies outside the app's own views: the window, the keyboard and system pickers. */
export function applyAppearance({ choice, background }: AppearanceSettings): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(background);
}

/** Phones take the language of speech from their own settings. */
export const applyLanguage: (locale: string) => void = () => undefined;
