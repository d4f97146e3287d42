import { useCallback } from 'react';
import { useRecords } from '@/data';
import { subjectKey, subjectNamed } from './subjects';

/** The colour that a subject of this name has in the library. */
export function useSubjectColor(): (name: string) => string {
  const own = useRecords('subjects');
  return useCallback(
    (name) => {
      const { key, color } = subjectNamed(name);
      return own.find((subject) => subjectKey(subject.name) === key)?.color ?? color;
    },
    [own],
  );
}
