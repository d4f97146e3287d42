// The page's stylesheet declares the fonts: see tools/build/fonts.ts.
import { useEffect, useState } from 'react';
import { fonts, ICON_FONT } from '@/contexts/tokens';

/** Loads their Latin parts. If one fails, the system's font will do. */
export const loadFonts = (families: string[]): Promise<unknown> =>
  Promise.allSettled(families.map((family) => document.fonts.load(`1em ${family}`, 'a')));

/** Waits only for the fonts of the sign-in screen. */
export function useFontsSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const first = [fonts.sans, fonts.medium, fonts.semibold, ICON_FONT];
    void loadFonts(first).then(() => setSettled(true));
  }, []);
  return settled;
}
