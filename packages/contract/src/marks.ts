import { z } from 'zod';

/** Excused work is blank, and work that was not handed in (`missing`) is a zero. */
export const markStatus = z.enum(['excused', 'missing']);
export type MarkStatus = z.infer<typeof markStatus>;

/** What a piece of work was given. Records from before statuses have only the score. */
export interface Mark {
  score: number | null;
  status?: MarkStatus | null;
  late?: boolean;
}

const scoreOfStatus = { excused: null, missing: 0 } as const;

export const statusFitsScore = ({ score, status }: Partial<Mark>): boolean =>
  !status || score === undefined || score === scoreOfStatus[status];

/** The mark of a grade, or of none, with all its fields. */
export function markOf({
  score = null,
  status = null,
  late = false,
}: Partial<Mark> = {}): Required<Mark> {
  return { score, status, late };
}

/** The edit that turns one mark into the other, if they differ. */
export function markChange(from: Partial<Mark> | undefined, to: Mark): Partial<Mark> | undefined {
  const [old, { score, status, late }] = [markOf(from), markOf(to)];
  const change = {
    ...((score !== old.score || status !== old.status) && { score, status }),
    ...(late !== old.late && { late }),
  };
  return Object.keys(change).length > 0 ? change : undefined;
}

/** A score and its status always change together, so an edit that names one gets the other. */
export function completeMark<Edit extends Partial<Mark>>(edit: Edit): Edit {
  if (edit.score === undefined && edit.status === undefined) return edit;
  const { status = null, score = status && scoreOfStatus[status] } = edit;
  return { ...edit, score, status };
}

/** All that a pupil is told of one piece of work. */
export const markReport = z.object({
  score: z.number().nullable(),
  maxScore: z.number(),
  status: markStatus.nullable(),
  late: z.boolean(),
  comment: z.string(),
});
export type MarkReport = z.infer<typeof markReport>;

export function reportOf(
  grade: Mark & { comment: string },
  { maxScore }: { maxScore: number },
): MarkReport {
  return { ...markOf(grade), maxScore, comment: grade.comment };
}

export const isSameReport = (a: MarkReport, b: MarkReport | null | undefined): boolean =>
  markReport.keyof().options.every((field) => a[field] === b?.[field]);
