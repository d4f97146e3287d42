import { setStringAsync } from 'expo-clipboard';

/** Resolves to false where the system refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
