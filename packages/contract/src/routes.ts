import { z } from 'zod';
import { accountRoutes } from './accounts';
import { changeRoutes } from './changes';
import { gradeRoutes } from './grades';
import { groupRoutes } from './groups';
import { materialRoutes } from './materials';
import { messageRoutes } from './messages';
import { personalRoutes } from './personal';
import { defineRoutes, type ParamNames } from './route';
import { wallRoutes } from './wall';

export const routes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    public: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  ...accountRoutes,
  ...groupRoutes,
  ...materialRoutes,
  ...wallRoutes,
  ...messageRoutes,
  ...gradeRoutes,
  ...personalRoutes,
  ...changeRoutes,
});

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export type Params<Name extends RouteName> = Record<ParamNames<Routes[Name]['path']>, string>;

/** What a caller passes to a route: only the parts that it has. */
export type Call<Name extends RouteName> = (keyof Params<Name> extends never
  ? { params?: never }
  : { params: Params<Name> }) &
  (Routes[Name] extends { query: infer Query } ? { query?: z.input<Query> } : { query?: never }) &
  (Routes[Name] extends { body: infer Body } ? { body: z.input<Body> } : { body?: never });

/** A route's body as its handler gets it, tidied and with defaults. */
export type Body<Name extends RouteName> = Routes[Name] extends { body: infer Schema }
  ? z.output<Schema>
  : undefined;

export type Reply<Name extends RouteName> = Routes[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;

/** A route's path with its parameters filled in. */
export function pathOf(name: RouteName, params: Partial<Record<string, string>> = {}): string {
  return routes[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
}
