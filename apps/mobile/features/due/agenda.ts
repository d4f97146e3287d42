import { isInRegister, type Group, type Member, type Post, type Tick } from '@textbook/contract';
import { daysUntil, isPast, isWithinAWeekOf } from './dueDates';

export type DuePost = Post & { dueAt: string };

export interface Homework {
  post: DuePost;
  group: Group;
}

/** By post. */
export type Ticks = Readonly<Record<string, Tick>>;

const SECTIONS = ['overdue', 'today', 'tomorrow', 'week', 'later', 'past'] as const;
export type Section = (typeof SECTIONS)[number];

export const hasDueDate = (post: Post): post is DuePost => post.dueAt !== null;

/** Nobody owes what was due before they came, nor the homework of a group that they once taught. */
export const isOwed = ({ post, group }: Homework): boolean =>
  !group.teaches && group.asksToTeach === undefined && post.dueAt > group.joinedAt;

function sectionAhead(dueAt: string, now: Date): Section {
  const days = daysUntil(dueAt, now);
  return days === 0 ? 'today' : days === 1 ? 'tomorrow' : days < 7 ? 'week' : 'later';
}

/**
 * Keeps the order of `homework`, soonest first, but for the past, which begins with the latest.
 * Overdue work that was ticked after `since` stays where it was, so no row jumps from under a finger.
 */
export function arrange(
  homework: readonly Homework[],
  ticks: Ticks,
  now: Date,
  since: string,
): [Section, Homework[]][] {
  const sections = new Map<Section, Homework[]>(SECTIONS.map((section) => [section, []]));
  for (const item of homework) {
    const { id, dueAt } = item.post;
    const overdue = isOwed(item) && (ticks[id]?.updatedAt ?? since) >= since;
    const section = !isPast(dueAt, now) ? sectionAhead(dueAt, now) : overdue ? 'overdue' : 'past';
    sections.get(section)?.push(item);
  }
  sections.get('past')?.reverse();
  return [...sections].filter(([, items]) => items.length > 0);
}

export interface Summary {
  done: number;
  total: number;
  overdue: number;
  today: number;
}

/** A member's ring counts all that is still to do or to come, and what was ticked in the last week. */
export function summarise(homework: readonly Homework[], ticks: Ticks, now: Date): Summary {
  const summary = { done: 0, total: 0, overdue: 0, today: 0 };
  for (const { post } of homework.filter(isOwed)) {
    const [tick, past] = [ticks[post.id], isPast(post.dueAt, now)];
    if (tick && past && !isWithinAWeekOf(tick.updatedAt, now)) continue;
    summary.total++;
    if (tick) summary.done++;
    else if (past) summary.overdue++;
    else if (daysUntil(post.dueAt, now) === 0) summary.today++;
  }
  return summary;
}

export interface Progress {
  done: Member[];
  notDone: Member[];
}

/** Over the register, less those who joined once it was due. `completions` are by user. */
export function progressOf(
  { dueAt }: DuePost,
  members: readonly Member[],
  completions: Readonly<Record<string, unknown>> = {},
): Progress {
  const pupils = members.filter((member) => isInRegister(member) && member.displayName !== '');
  return {
    done: pupils.filter(({ userId }) => userId in completions),
    notDone: pupils.filter(
      ({ userId, joinedAt = '' }) => !(userId in completions) && joinedAt < dueAt,
    ),
  };
}
