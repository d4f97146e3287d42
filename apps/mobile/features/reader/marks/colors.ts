import type { Annotation, HighlightColor } from '@textbook/contract';

// A page is white in either theme, so what is drawn on it has colours of its own.

/** Each colour as a marker's ink, and as a line that shows on white. */
export const markColors: Record<HighlightColor, { fill: string; line: string }> = {
  yellow: { fill: '#ffe14d', line: '#d9a400' },
  green: { fill: '#7ee08a', line: '#1f9d4d' },
  blue: { fill: '#7cc8ff', line: '#1479d6' },
  pink: { fill: '#ff9ccb', line: '#e0408f' },
  orange: { fill: '#ffb261', line: '#ea6f00' },
};

export const paperColors = {
  underline: '#d6363f',
  selection: '#2f8fff55',
  handle: '#0a74e6',
  hit: '#ffc53d99',
  hitRing: '#e05a00',
  quote: '#48c1ff66',
  pinInk: '#2f3035',
};

/** The one colour that stands for a mark. */
export function colorOf({ kind, color }: Pick<Annotation, 'kind' | 'color'>): string {
  if (kind === 'underline') return color ? markColors[color].line : paperColors.underline;
  return markColors[color ?? 'yellow'].fill;
}
