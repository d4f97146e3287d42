import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Resolves to false where the system refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

/** Empty where the user or the system refused. */
export function readText(): Promise<string> {
  return getStringAsync().catch(() => '');
}
