import { useEffect, useMemo } from 'react';
import { defineLocal, useAccount, useAllLocal, useOwnRecordsAreWhole } from '@/data';
import { colorsOf, subjectKey } from './subjects';
import { useLibrary } from './useLibrary';

/** By subject key: the colour that it was last shown in, so that a new subject takes nobody's. */
const shownColors = defineLocal<string>('shownSubjectColors');

/** The colour of each of these subjects: its own in the library, or else one that is free there. */
export function useSubjectColors(names: readonly string[]): (name: string) => string {
  const { local } = useAccount();
  const { subjects } = useLibrary();
  const shown = useAllLocal(shownColors);
  const knowsLibrary = useOwnRecordsAreWhole();
  const colorOf = useMemo(() => colorsOf(names, subjects, shown), [names, subjects, shown]);

  useEffect(() => {
    if (!knowsLibrary) return;
    for (const name of names) {
      const [key, color] = [subjectKey(name), colorOf(name)];
      // If this cannot be saved, it holds until the app closes.
      if (local.get(shownColors, key) !== color)
        local.set(shownColors, key, color).catch(() => undefined);
    }
  }, [local, knowsLibrary, names, colorOf]);

  return colorOf;
}
