import { z } from 'zod';
import { idList, instant } from './fields';

// An edit names the fields that it changes, and leaves the rest as they are. One that is sent at
// once is the latest by arrival. One that can wait offline also says when each field was changed.

/** Changes a set of ids, leaving alone those that it does not name. */
export interface SetEdit {
  add?: string[];
  remove?: string[];
}

/** A set in an edit: additions and removals, or a list that the set becomes. */
export function setEdit(max: number): z.ZodType<SetEdit | string[], SetEdit | string[]> {
  const ids = idList(max);
  return z.union([ids, z.object({ add: ids.optional(), remove: ids.optional() })]);
}

export function editSet(held: string[], edit: SetEdit | string[] = {}): string[] {
  if (Array.isArray(edit)) return edit;
  const { add = [], remove = [] } = edit;
  return [...new Set([...held, ...add])].filter((id) => !remove.includes(id));
}

export type Edit<Values> = {
  [Field in keyof Values]?: Values[Field] extends string[] ? SetEdit : Values[Field];
};

const isSet = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === 'string');

/** What the user changed in a form that opened with `before`. A list of ids counts as a set. */
export function editBetween<Values extends object>(before: Values, after: Values): Edit<Values> {
  const edit: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(after)) {
    const old: unknown = before[field as keyof Values];
    if (isSet(value) && isSet(old)) {
      const add = value.filter((id) => !old.includes(id));
      const remove = old.filter((id) => !value.includes(id));
      if (add.length + remove.length > 0) edit[field] = { add, remove };
    } else if (JSON.stringify(value) !== JSON.stringify(old)) edit[field] = value;
  }
  return edit as Edit<Values>;
}

export const fieldTimes = z
  .record(z.string().max(40), instant)
  .optional()
  .describe('When each field was last changed. Without it, all that are given date from updatedAt');

/** A record that can be edited offline, or an edit to one. */
export interface Dated {
  /** The time of its latest change. */
  updatedAt: string;
  /** When each field was last changed. Without it, all that are given date from `updatedAt`. */
  fieldTimes?: Record<string, string>;
}

/** Empty for a field that the record does not name. */
function changedAt<Item extends Dated>(item: Item, field: keyof Item & string): string {
  if (item[field] === undefined) return '';
  return item.fieldTimes ? (item.fieldTimes[field] ?? '') : item.updatedAt;
}

/**
 * For each of `fields`, the later change, and on a tie the one held. Gives `held` itself if the edit
 * wins nothing, so a repeated edit changes nothing.
 */
export function mergeFields<Item extends Dated>(
  fields: readonly (keyof Item & string)[],
  held: Item,
  edit: Partial<Item> & Dated,
): Item {
  const editedAt = (field: keyof Item & string): string => changedAt(edit as Item, field);
  const won = fields.filter((field) => editedAt(field) > changedAt(held, field));
  if (won.length === 0) return held;

  const merged = { ...held };
  for (const field of won) merged[field] = (edit as Item)[field];
  const times = fields
    .map(
      (field) => [field, won.includes(field) ? editedAt(field) : changedAt(held, field)] as const,
    )
    .filter(([, time]) => time !== '');
  merged.updatedAt = times.reduce((latest, [, time]) => (time > latest ? time : latest), '');
  const atOnce = times.filter(([, time]) => time === merged.updatedAt).length === fields.length;
  if (atOnce) delete merged.fieldTimes;
  else merged.fieldTimes = Object.fromEntries(times);
  return merged;
}

/** Replaces the times that lie after `limit`, which only a wrong clock can have given. */
export function withTimesUpTo<Item extends Dated>(
  item: Item,
  limit: string,
  instead = limit,
): Item {
  const cut = (time: string): string => (time > limit ? instead : time);
  const times = Object.entries(item.fieldTimes ?? {}).map(([field, time]) => [field, cut(time)]);
  return {
    ...item,
    updatedAt: cut(item.updatedAt),
    ...(item.fieldTimes && { fieldTimes: Object.fromEntries(times) }),
  };
}
