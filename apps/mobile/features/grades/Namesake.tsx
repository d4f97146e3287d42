import { nameOf, type RosterEntry } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui';

/** The address under a name that a classmate has too. */
export function Namesake({ name, student }: RosterEntry): ReactNode {
  if (name === nameOf(student)) return null;
  return (
    <Text variant="caption" tone="muted">
      {student.email}
    </Text>
  );
}
