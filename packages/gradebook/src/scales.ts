import type { ScaleStep } from '@textbook/contract';

const steps = (labels: string, boundaries: number[]): ScaleStep[] =>
  labels.split(' ').map((label, index) => ({ label, from: boundaries[index] ?? 0 }));

/** What a teacher's own boundaries start from. */
export const presetScales = {
  letters: steps('A B C D F', [90, 80, 70, 60]),
  /** The nearest tenth of the percent. */
  tenPoints: steps('10 9 8 7 6 5 4 3 2 1', [95, 85, 75, 65, 55, 45, 35, 25, 15]),
  /** 1 is the best. */
  sixToOne: steps('1 2 3 4 5 6', [92, 81, 67, 50, 30]),
};
export type PresetScale = keyof typeof presetScales;
