import type { ThemeChoice } from '@/contexts/ThemeContext';
import { defineLocal, useDevice, usePreference } from '@/data';
import { toastError } from '@/features/errors';
import type { Language } from '@/locales';

interface Look {
  theme: ThemeChoice;
  language: Language | 'system';
}

const look = defineLocal<Look[keyof Look]>('look');

/** A choice that belongs to the device, so that it holds on the sign-in screen too. */
export function useLook<Key extends keyof Look>(
  key: Key,
): [Look[Key], (choice: Look[Key]) => void] {
  const { preferences } = useDevice();
  const choice = (usePreference(look, key) ?? 'system') as Look[Key];
  return [choice, (next) => void preferences.set(look, key, next).catch(toastError)];
}
