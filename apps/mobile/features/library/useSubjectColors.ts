import { useMemo } from 'react';
import { colorsOf } from './subjects';
import { useLibrary } from './useLibrary';

/** The colour of each of these subjects: its own in the library, or else one that is free there. */
export function useSubjectColors(names: readonly string[]): (name: string) => string {
  const { subjects } = useLibrary();
  return useMemo(() => colorsOf(names, subjects), [names, subjects]);
}
