import { remove as toLatin } from 'confusables';

export interface Named {
  displayName: string;
  /** The teacher's name for a member, which only the teacher is sent. */
  registerName?: string | null;
}

/** With these, a name typed backwards is drawn forwards. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** The register name if there is one, whether or not someone else has it too. */
export function nameOf({ registerName, displayName }: Named): string {
  return (registerName?.trim() || displayName).replace(DIRECTION_CONTROLS, '');
}

/**
 * Equal for names that a reader could take for each other: they differ only in case, spacing,
 * punctuation, accents, invisible characters or look-alike letters.
 */
export function nameKey(name: string): string {
  // Once in each case, since some letters look Latin only as capitals, and others only when small.
  return toLatin(toLatin(name.normalize('NFKD').toUpperCase()).toLowerCase())
    .toLowerCase()
    .replace(/[i1|]/g, 'l')
    .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/0/g, 'o')
    .replace(/rn/g, 'm');
}

/**
 * Those whose name could be taken for someone else's. A register name does not free the display
 * name behind it, since the teacher knows the pupil by both.
 */
export function findNamesakes<Person extends Named>(people: readonly Person[]): Set<Person> {
  const holders = new Map<string, number>();
  const keyed = people.map((person) => {
    const key = nameKey(nameOf(person));
    const chosen = person.registerName ? nameKey(person.displayName) : key;
    for (const each of new Set([key, chosen])) holders.set(each, (holders.get(each) ?? 0) + 1);
    return { person, key };
  });
  return new Set(keyed.filter(({ key }) => holders.get(key) !== 1).map(({ person }) => person));
}
