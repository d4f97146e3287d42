import { fields as contractFields, problem, quote, routes, type Post } from '@textbook/contract';
import { z } from 'zod';
import { clockOf, dayOf } from '@/locales/formats';

const { body, groupIds, materialIds } = routes.createPost.body.shape;

const fields = z.object({
  body,
  groupIds,
  materialIds: materialIds.unwrap(),
  quote: quote.extend({ rects: quote.shape.rects.unwrap() }).nullable(),
  /** In the device's time zone, as the pickers give it. `null` posts at once. */
  schedule: z.object({ day: z.string(), time: z.string() }).nullable(),
});

export type PostValues = z.output<typeof fields>;
export type Schedule = NonNullable<PostValues['schedule']>;

/** What the server is asked for. */
export type PostContent = Omit<PostValues, 'schedule'> & Pick<Post, 'scheduledFor'>;

export const scheduleAt = (date: Date): Schedule => ({ day: dayOf(date), time: clockOf(date) });

/** Before the first lesson tomorrow. */
export function suggestedSchedule(now: Date): Schedule {
  return scheduleAt(new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1, 8));
}

export function postForm(now: () => Date): z.ZodType<PostContent, PostValues> {
  return fields.transform(({ schedule, ...content }, context) => {
    if (!schedule) return { ...content, scheduledFor: null };
    const moment = new Date(`${schedule.day}T${schedule.time}`);
    const wrongDay = contractFields.date.safeParse(schedule.day).error?.issues[0]?.message;
    if (!wrongDay && moment > now()) return { ...content, scheduledFor: moment.toISOString() };
    context.addIssue({ code: 'custom', path: ['schedule'], message: wrongDay ?? problem('past') });
    return z.NEVER;
  });
}
