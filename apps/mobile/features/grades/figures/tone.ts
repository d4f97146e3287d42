import type { Percent } from '@textbook/gradebook';

/** Colour only repeats what the figure beside it says. */
export function toneOf(percent: Percent): 'muted' | 'success' | 'caution' | 'warning' | 'danger' {
  if (percent === null) return 'muted';
  if (percent >= 70) return 'success';
  if (percent >= 60) return 'caution';
  return percent >= 50 ? 'warning' : 'danger';
}
