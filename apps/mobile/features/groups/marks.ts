import { firstCharacters, type Group } from '@textbook/contract';
import { labelColors } from '@/contexts/tokens';

export interface Mark {
  color: string;
  letters: string;
}

const { sky, green, yellow, orange, red, pink, violet, teal } = labelColors;
/** Each is far from the one before it. */
const COLORS = [green, violet, orange, sky, pink, yellow, teal, red];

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
 * By group. Colours go round in the order of joining, past those that the user's other classes have
 * more often. So a new class never changes the colour of another, and all her devices agree.
 */
export function marksOf(groups: readonly Group[]): Record<string, Mark> {
  const joined = [...groups].sort((a, b) => (a.joinedAt + a.id < b.joinedAt + b.id ? -1 : 1));
  const marks: Record<string, Mark> = {};
  for (const archived of [false, true]) {
    const beside = joined.filter((group) => group.archived === archived);
    const uses = new Map(COLORS.map((color) => [color, 0]));
    for (const group of beside) {
      const fewest = Math.min(...uses.values());
      const inTurn = [...COLORS.slice(joined.indexOf(group) % COLORS.length), ...COLORS];
      const color = inTurn.find((one) => uses.get(one) === fewest) ?? sky;
      uses.set(color, fewest + 1);
      marks[group.id] = { color, letters: lettersOf(group, beside) };
    }
  }
  return marks;
}
