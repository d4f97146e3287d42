import { firstCharacters, type Group } from '@textbook/contract';
import { labelColors } from '@/contexts/tokens';

export interface Mark {
  color: string;
  letters: string;
}

const COLORS = Object.values(labelColors);

/** "Bi" for Biology 2B beside History 2B, but "2B" beside Biology 2A. */
function lettersOf({ name }: Group, others: readonly Group[]): string {
  const start = firstCharacters(name, 2);
  const rivals = others.filter((other) => other.name !== name && other.name.startsWith(start));
  if (rivals.length === 0) return start;
  const words = name.split(' ');
  const own = words.filter((word) => !rivals.some((rival) => rival.name.split(' ').includes(word)));
  const telling = own.at(-1) ?? words.at(-1) ?? name;
  return firstCharacters(telling, /\d/.test(telling) ? 3 : 2);
}

/**
 * By group. Each takes the colour that its id suggests, or the next that is least used, in the order
 * of joining. So a new class never changes the colour of another, and all of a user's devices agree.
 */
export function marksOf(groups: readonly Group[]): Record<string, Mark> {
  const order = ({ archived, joinedAt, id }: Group): string =>
    `${Number(archived)}${joinedAt}${id}`;
  const uses = new Map(COLORS.map((color) => [color as string, 0]));
  const marks: Record<string, Mark> = {};
  for (const group of [...groups].sort((a, b) => (order(a) < order(b) ? -1 : 1))) {
    const first = parseInt(group.id.slice(0, 2), 16) % COLORS.length;
    const fewest = Math.min(...uses.values());
    const color =
      [...COLORS.slice(first), ...COLORS].find((one) => uses.get(one) === fewest) ??
      labelColors.sky;
    uses.set(color, fewest + 1);
    const beside = groups.filter(({ archived }) => archived === group.archived);
    marks[group.id] = { color, letters: lettersOf(group, beside) };
  }
  return marks;
}
