import { z } from 'zod';
import { id, line } from './fields';
import { maxCount, maxLength, maxWeight } from './limits';
import { problem } from './problems';

export const assessmentKind = z.enum(['homework', 'quiz']);

const category = z.object({
  id,
  name: z.string(),
  /** Relative to the others: they need not add up to 100. */
  weight: z.number(),
  dropLowest: z.boolean(),
  /** An assessment of these kinds counts here, unless it names another category. */
  kinds: z.array(assessmentKind),
});
export type Category = z.infer<typeof category>;

/** A grade of a scale, and the lowest percent that earns it. */
const step = z.object({ label: z.string(), from: z.number() });
export type ScaleStep = z.infer<typeof step>;

/** How a group's term grade is worked out. What the method does not use is kept for when it does. */
export const grading = z.object({
  method: z.enum(['off', 'points', 'categories']),
  /** For `points`. Each category has its own. */
  dropLowest: z.boolean(),
  categories: z.array(category),
  /** Best first, and the last from 0. Empty for percents alone. */
  scale: z.array(step),
});
export type Grading = z.infer<typeof grading>;

export const noGrading: Grading = { method: 'off', dropLowest: false, categories: [], scale: [] };

const hasDecimals = (places: number) => (value: number) => Number(value.toFixed(places)) === value;
const folded = (name: string): string => name.normalize('NFC').toLowerCase();

/** Refuses each item whose `field` an earlier one has too. */
function distinct<Field extends string>(field: Field) {
  return (items: Record<Field, string>[], context: z.RefinementCtx): void => {
    const values = items.map((item) => folded(item[field]));
    values.forEach((value, index) => {
      if (value === '' || values.indexOf(value) === index) return;
      context.addIssue({ code: 'custom', path: [index, field], message: problem('repeated') });
    });
  };
}

const categoryList = z
  .array(
    category.extend({
      name: line(maxLength.categoryName),
      weight: z
        .number(problem('required'))
        .nonnegative(problem('negative'))
        .max(maxWeight, problem('tooLarge', maxWeight))
        .refine(hasDecimals(2), problem('decimals')),
      dropLowest: z.boolean().default(false),
      kinds: z.array(assessmentKind).max(assessmentKind.options.length).default([]),
    }),
  )
  .max(maxCount.categories, problem('tooMany', maxCount.categories))
  .superRefine(distinct('id'))
  .superRefine(distinct('name'))
  .refine((all) => all.length === 0 || all.some(({ weight }) => weight > 0), {
    path: [0, 'weight'],
    error: problem('notPositive'),
  });

const scale = z
  .array(
    z.object({
      label: line(maxLength.gradeLabel),
      from: z
        .number(problem('required'))
        .nonnegative(problem('negative'))
        .max(100, problem('tooLarge', 100))
        .refine(hasDecimals(1), problem('oneDecimal')),
    }),
  )
  .max(maxCount.scaleSteps, problem('tooMany', maxCount.scaleSteps))
  .superRefine(distinct('label'))
  .superRefine((steps, context) => {
    steps.forEach(({ from }, index) => {
      const outOfOrder = from >= (steps[index - 1]?.from ?? Infinity);
      const leavesGap = index === steps.length - 1 && from !== 0;
      if (!outOfOrder && !leavesGap) return;
      const message = problem(outOfOrder ? 'notDescending' : 'notFromZero');
      context.addIssue({ code: 'custom', path: [index, 'from'], message });
    });
  });

export const gradingDetails = grading.extend({ categories: categoryList, scale });

/** The category that an assessment names, or else the one for its kind, or else the first. */
export function categoryOf(
  { categories }: Pick<Grading, 'categories'>,
  assessment: { kind: z.infer<typeof assessmentKind>; categoryId?: string | null },
): Category | undefined {
  return (
    categories.find(({ id }) => id === assessment.categoryId) ??
    categories.find(({ kinds }) => kinds.includes(assessment.kind)) ??
    categories[0]
  );
}

/** The id in `to` of the category that has this id in `from`. Groups share categories by name. */
export function sameCategoryIn(
  to: Grading | null | undefined,
  from: Grading | null | undefined,
  categoryId: string | null | undefined,
): string | null {
  const named = from?.categories.find(({ id }) => id === categoryId);
  const others = to?.categories ?? [];
  const match =
    others.find(({ name }) => named && folded(name) === folded(named.name)) ??
    others.find(({ id }) => id === categoryId);
  return match?.id ?? null;
}
