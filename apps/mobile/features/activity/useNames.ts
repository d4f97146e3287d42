import type { Group } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { usePersonIn } from '@/features/people';

/** "Ana", "Ana and Ben" or "Ana and 3 others", and how many people that is. */
export function useNames(
  group: Group,
  userIds: (string | null)[],
): { names: string; count: number } {
  const { t } = useTranslation('activity');
  const personOf = usePersonIn(group);
  const people = [...new Set(userIds)];
  const [first = '', second] = people.slice(0, 2).map((id) => personOf(id).label);
  const count = people.length;
  if (second === undefined) return { names: first, count };
  const others = count - 1;
  return { names: t(others > 1 ? 'names.many' : 'names.two', { first, second, others }), count };
}
