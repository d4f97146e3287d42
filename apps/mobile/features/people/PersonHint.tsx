import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { Person } from './people';

/** Stands with a name, and is never cut short, since it is all that tells two people apart. */
export function PersonHint({ hint }: Pick<Person, 'hint'>): ReactNode {
  if (!hint) return null;
  return (
    <Text variant="caption" tone="muted" className="max-w-full text-left">
      {hint}
    </Text>
  );
}
