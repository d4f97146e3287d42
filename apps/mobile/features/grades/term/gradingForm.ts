import {
  assessmentKind,
  categoryOf,
  grading,
  gradingDetails,
  type Grading,
  type ScaleStep,
} from '@textbook/contract';
import { parseScore, type AssessmentKind, type Notation } from '@textbook/gradebook';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const typedValues = z.object({
  method: grading.shape.method,
  dropLowest: z.boolean(),
  categories: z.array(
    z.object({ id: z.string(), name: z.string(), weight: z.string(), dropLowest: z.boolean() }),
  ),
  /** The category of each kind of assessment. */
  usual: z.record(assessmentKind, z.string()),
  scale: z.array(z.object({ label: z.string(), from: z.string() })),
  /** Assessments that were given another category here. */
  moved: z.record(z.string(), z.string()),
  copyTo: z.array(z.string()),
});
export type GradingValues = z.infer<typeof typedValues>;

const checkedValues = typedValues
  .pick({ moved: true, copyTo: true })
  .extend(gradingDetails.partial().shape);
export type CheckedGrading = z.infer<typeof checkedValues>;

export type GradingForm = UseFormReturn<GradingValues, unknown, CheckedGrading>;

export const typedScale = (
  scale: readonly ScaleStep[],
  notation: Notation,
): GradingValues['scale'] =>
  scale.map(({ label, from }) => ({ label, from: notation.score(from) }));

export function typedGrading(held: Grading, notation: Notation): GradingValues {
  const usualFor = (kind: AssessmentKind): string => categoryOf(held, { kind })?.id ?? '';
  return {
    method: held.method,
    dropLowest: held.dropLowest,
    categories: held.categories.map(({ id, name, weight, dropLowest }) => {
      return { id, name, weight: notation.score(weight), dropLowest };
    }),
    usual: { homework: usualFor('homework'), quiz: usualFor('quiz') },
    scale: typedScale(held.scale, notation),
    moved: {},
    copyTo: [],
  };
}

/** A weight or a boundary is typed like a score, with or without a percent sign. */
const readFigure = (text: string): ReturnType<typeof parseScore> =>
  parseScore(text.replace(/[%％]\s*$/, ''), Infinity);

export function categoriesOf({
  categories,
  usual,
}: Pick<GradingValues, 'categories' | 'usual'>): Grading['categories'] {
  return categories.map((category) => {
    const reading = readFigure(category.weight);
    const kinds = assessmentKind.options.filter((kind) => usual[kind] === category.id);
    return { ...category, weight: ('score' in reading ? reading.score : null) ?? NaN, kinds };
  });
}

/** Gives only what the chosen method shows, so that no hidden field can be in error. */
export function gradingSchema(notANumber: string): z.ZodType<CheckedGrading, GradingValues> {
  return typedValues
    .transform((values, context): z.input<typeof checkedValues> => {
      function figure(text: string, path: (string | number)[]): number {
        const reading = readFigure(text);
        if ('score' in reading) return reading.score ?? NaN;
        const message = reading.problem === 'tooManyDecimals' ? 'decimals' : notANumber;
        context.addIssue({ code: 'custom', path, message });
        return NaN;
      }

      const { method, dropLowest, copyTo, moved } = values;
      if (method === 'off') return { method, copyTo: [], moved: {} };
      const scale = values.scale.map(({ label, from }, index) => ({
        label,
        from: figure(from, ['scale', index, 'from']),
      }));
      if (method === 'points') return { method, dropLowest, scale, copyTo, moved: {} };
      values.categories.forEach(({ weight }, at) => figure(weight, ['categories', at, 'weight']));
      return { method, categories: categoriesOf(values), scale, copyTo, moved };
    })
    .pipe(checkedValues);
}
