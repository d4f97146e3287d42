import type { Annotation, HighlightColor } from '@textbook/contract';

/** Each colour as a marker's ink, and as a line that shows on white. */
export const markColors: Record<HighlightColor, { fill: string; line: string }> = {
  yellow: { fill: '#ffe14d', line: '#d9a400' },
  green: { fill: '#7ee08a', line: '#1f9d4d' },
  blue: { fill: '#7cc8ff', line: '#1479d6' },
  pink: { fill: '#ff9ccb', line: '#e0408f' },
  orange: { fill: '#ffb261', line: '#ea6f00' },
};

const PLAIN_UNDERLINE = '#d6363f';

/** The one colour that stands for a mark. */
export function colorOf({ kind, color }: Pick<Annotation, 'kind' | 'color'>): string {
  if (kind === 'underline') return color ? markColors[color].line : PLAIN_UNDERLINE;
  return markColors[color ?? 'yellow'].fill;
}
