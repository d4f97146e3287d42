import {
  assessmentDetails,
  fields as contractFields,
  problem,
  quote,
  routes,
  type Post,
} from '@textbook/contract';
import { parseScore } from '@textbook/gradebook';
import { z } from 'zod';
import { clockOf, dayOf, END_OF_DAY } from '@/locales/formats';

const { title, body, groupIds, materialIds } = routes.createPost.body.shape;

/** In the device's time zone, as the pickers give it. */
const localTime = z.object({ day: z.string(), time: z.string() });

const fields = z.object({
  title: title.unwrap(),
  body,
  groupIds,
  materialIds: materialIds.unwrap(),
  quote: quote.extend({ rects: quote.shape.rects.unwrap() }).nullable(),
  /** `null` posts at once. */
  schedule: localTime.nullable(),
  due: z
    .object({ common: localTime, byGroup: z.record(z.string(), localTime).nullable() })
    .nullable(),
  /** As typed. `null` leaves the gradebook alone. */
  maxScore: z.string().nullable(),
});

export type PostValues = z.output<typeof fields>;
export type LocalTime = z.output<typeof localTime>;
export type Due = NonNullable<PostValues['due']>;

/** By group, as the server is told them. */
export type DueDates = Record<string, string | null>;

/** What the server is asked for. */
export interface PostContent
  extends Omit<PostValues, 'schedule' | 'due' | 'maxScore'>, Pick<Post, 'scheduledFor'> {
  dueAtByGroup: DueDates;
  maxScore: number | null;
}

export const localTimeOf = (date: Date): LocalTime => ({ day: dayOf(date), time: clockOf(date) });

const dayAfter = (now: Date): string =>
  dayOf(new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1));

/** Before the first lesson tomorrow. */
export const suggestedSchedule = (now: Date): LocalTime => ({ day: dayAfter(now), time: '08:00' });

export const suggestedDue = (now: Date): Due => ({
  common: { day: dayAfter(now), time: END_OF_DAY },
  byGroup: null,
});

export const dueIn = ({ common, byGroup }: Due, groupId: string): LocalTime =>
  byGroup?.[groupId] ?? common;

export function dueMoment({ day, time }: LocalTime): Date {
  return new Date(`${day}T${time}${time === END_OF_DAY ? ':59.999' : ''}`);
}

/** With this device's offset, from which the server tells the day for the gradebook. */
function withOffset(moment: Date): string {
  const minutes = -moment.getTimezoneOffset();
  const wallClock = new Date(moment.getTime() + minutes * 60_000).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
  return `${wallClock}${minutes < 0 ? '-' : '+'}${offset}`;
}

export const dueDatesOf = (copies: Post[]): DueDates =>
  Object.fromEntries(
    copies.map(({ groupId, dueAt }) => [groupId, dueAt && withOffset(new Date(dueAt))]),
  );

export function problemWith({ day, time }: LocalTime): string | undefined {
  const wrongDay = contractFields.date.safeParse(day).error?.issues[0]?.message;
  return wrongDay ?? (time === '' ? problem('time') : undefined);
}

function readMaximum(typed: string): z.ZodSafeParseResult<number> {
  const reading = parseScore(typed, Infinity);
  const points = 'score' in reading && typeof reading.score === 'number' ? reading.score : 0;
  return assessmentDetails.shape.maxScore.safeParse(points);
}

/** `held` are the due dates that an edit began with. Left alone, they stay, even in the past. */
export function postForm(now: () => Date, held: DueDates = {}): z.ZodType<PostContent, PostValues> {
  return fields.transform(({ schedule, due, maxScore, ...content }, context) => {
    function refuse(field: keyof PostValues, message: string | undefined): null {
      context.addIssue({ code: 'custom', path: [field], message });
      return null;
    }

    function readSchedule(chosen: LocalTime): string | null {
      const moment = new Date(`${chosen.day}T${chosen.time}`);
      const wrong = problemWith(chosen) ?? (moment > now() ? undefined : problem('past'));
      return wrong ? refuse('schedule', wrong) : moment.toISOString();
    }
    const scheduledFor = schedule && readSchedule(schedule);

    function readDue(chosen: LocalTime, before: string | null | undefined): string | null {
      const wrong = problemWith(chosen);
      if (wrong) return refuse('due', wrong);
      const shown = before && localTimeOf(new Date(before));
      const unchanged = shown && shown.day === chosen.day && shown.time === chosen.time;
      const moment = unchanged ? new Date(before) : dueMoment(chosen);
      if (!unchanged && moment <= now()) return refuse('due', problem('past'));
      const tooSoon = scheduledFor && moment <= new Date(scheduledFor);
      return tooSoon ? refuse('due', problem('dueBeforePost')) : withOffset(moment);
    }
    const dueDates = content.groupIds.map((id) => [id, due && readDue(dueIn(due, id), held[id])]);

    const maximum = due && maxScore !== null ? readMaximum(maxScore) : undefined;
    if (maximum?.error) refuse('maxScore', maximum.error.issues[0]?.message);
    const dueAtByGroup = Object.fromEntries(dueDates) as DueDates;
    return { ...content, scheduledFor, dueAtByGroup, maxScore: maximum?.data ?? null };
  });
}
