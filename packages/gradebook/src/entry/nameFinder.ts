import type { RosterEntry } from '../roster';

/** The students that a pasted name could mean. */
export type NameFinder = (name: string) => RosterEntry[];

const asWritten = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** Unicode does not take these apart into a letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss' };

/** Without accents, punctuation or word order, so that "Núñez, José" is "jose nunez". */
export const loosely = (name: string): string =>
  asWritten(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`´.\u200b-\u200f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/[\s,;:"“”\-–]+/)
    .filter(Boolean)
    .sort()
    .join(' ');

function indexBy(
  roster: readonly RosterEntry[],
  keyOf: (name: string) => string,
  namesOf: (entry: RosterEntry) => (string | null | undefined)[],
): NameFinder {
  const index = new Map<string, RosterEntry[]>();
  for (const entry of roster) {
    for (const key of new Set(namesOf(entry).map((name) => keyOf(name ?? '')))) {
      if (key) index.set(key, [...(index.get(key) ?? []), entry]);
    }
  }
  return (name) => index.get(keyOf(name)) ?? [];
}

export function nameFinder(roster: readonly RosterEntry[]): NameFinder {
  const registered = ({ name, student }: RosterEntry): string[] => [
    name,
    student.registerName ?? student.displayName,
  ];
  // Pupils choose their display names, so the teacher's own names come first.
  const finders = [
    indexBy(roster, asWritten, ({ student }) => [student.email]),
    indexBy(roster, asWritten, registered),
    indexBy(roster, loosely, registered),
    indexBy(roster, loosely, ({ student }) => [student.displayName]),
  ];
  return (name) => {
    for (const find of finders) {
      const found = find(name);
      if (found.length > 0) return found;
    }
    return [];
  };
}
