import { z } from 'zod';
import { instant, timestamp } from './fields';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is an id. */
  path: string;
  summary: string;
  /** Open without an access token. */
  public?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The fields of a multipart body, which are followed by `file`. */
  upload?: z.ZodObject;
  /** A route with neither `reply` nor `download` answers 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is a stored file. */
  download?: string;
  /** The collection that the reply, a record or a list of them, belongs to on a device. */
  collection?: string;
}

/** Checks a table of routes and keeps their literal types. */
export function defineRoutes<const Table extends Record<string, Route>>(table: Table): Table {
  return table;
}

export type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export const listQuery = z.object({ since: instant.optional(), cursor: z.string().optional() });

/** Pass `since` back as `?since=` for changes, and `next` as `?cursor=` for the next page. */
export const paging = { since: timestamp, next: z.string().nullable() };

export function list<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> } & typeof paging> {
  return z.object({ items: z.array(item), ...paging });
}
