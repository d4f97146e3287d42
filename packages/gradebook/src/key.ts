import type { Grade } from './gradebook';
import type { Labels } from './labels';
import type { MarkCodes } from './notation';
import type { Row } from './table';

export const FLAGS = ['excused', 'missing', 'late'] as const;
export type Flag = (typeof FLAGS)[number];

export const flagsOf = (grade: Grade | undefined): Flag[] =>
  FLAGS.filter((flag) => (flag === 'late' ? grade?.late : grade?.status === flag));

/** The flags that these students' marks have, and that a key must therefore explain. */
export function flagsIn(rows: readonly Row[]): Flag[] {
  const flagged = rows.flatMap(({ grades }) =>
    grades.filter((grade) => grade?.status || grade?.late),
  );
  const used = new Set(flagged.flatMap(flagsOf));
  return FLAGS.filter((flag) => used.has(flag));
}

/** Such as "EX = Excused · L = Late", for the foot of a page. */
export const shortKey = (flags: Flag[], codes: MarkCodes, labels: Labels): string =>
  flags.map((flag) => `${codes[flag]} = ${labels[flag]}`).join(' · ');

/** Such as "Excused: does not count." */
export const ruleOf = (flag: Flag | 'dropped', labels: Labels): string =>
  `${labels[flag]}: ${labels[`${flag}Rule`]}.`;
