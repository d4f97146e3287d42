import { routes, type Reply, type Route, type RouteName } from '@textbook/contract';
import type { z } from 'zod';
import { ApiError, errorFromReply } from './ApiError';

/** Told of each item that was left out of one of a reply's lists. */
export type OnSkipped = (list: string, item: unknown) => void;

export const isJsonObject = (body: unknown): body is Record<string, unknown> =>
  typeof body === 'object' && body !== null;

function withoutItems(
  body: Record<string, unknown>,
  { issues }: z.ZodError,
  onSkipped?: OnSkipped,
): Record<string, unknown> {
  const unreadable = new Set(issues.map(({ path }) => path.slice(0, 2).join('/')));
  const readable = (list: string, items: unknown[]): unknown[] =>
    items.filter((item, index) => {
      if (!unreadable.has(`${list}/${index}`)) return true;
      onSkipped?.(list, item);
      return false;
    });
  return Object.fromEntries(
    Object.entries(body).map(([key, value]) => [
      key,
      Array.isArray(value) ? readable(key, value) : value,
    ]),
  );
}

/**
 * Checks a reply against the contract, so that nothing else's answer is taken for the server's.
 * A newer server may send values that this app does not know: items with those are left out.
 */
export function readReply<Name extends RouteName>(
  name: Name,
  status: number,
  body: unknown,
  onSkipped?: OnSkipped,
): Reply<Name> {
  if (status >= 300) throw errorFromReply(status, body);
  if (status !== 204 && !isJsonObject(body)) throw new ApiError('noConnection');
  const { reply }: Route = routes[name];
  if (!reply) return undefined as Reply<Name>;
  let parsed = reply.safeParse(body);
  if (!parsed.success && isJsonObject(body)) {
    parsed = reply.safeParse(withoutItems(body, parsed.error, onSkipped));
  }
  if (!parsed.success) throw new ApiError('unreadableReply');
  return parsed.data as Reply<Name>;
}
