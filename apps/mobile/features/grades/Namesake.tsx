import { nameOf, type RosterEntry } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { PersonHint } from '@/features/people';

/** The address under a name that a classmate has too. */
export function Namesake({ name, student }: RosterEntry): ReactNode {
  return name === nameOf(student) ? null : <PersonHint hint={student.email ?? undefined} />;
}
