import { z } from 'zod';
import { changes } from './changes';
import { id } from './fields';
import { message, thread } from './messages';
import { comment, post } from './wall';

/** What the server sends on `/ws`. Only a fast path: `GET /changes` has all of it too. */
export const frame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message.new'), message, thread }),
  z.object({ type: z.literal('post.new'), post }),
  z.object({ type: z.literal('comment.new'), comment }),
  z.object({ type: z.literal('comment.deleted'), comment }),
  /** The material itself differs by viewer, and comes in a `changed` frame. */
  z.object({ type: z.literal('material.shared'), materialId: id, groupId: id }),
  /** Any other records that changed: edits, pins, members, the user's other devices. */
  z.object({ type: z.literal('changed'), changes }),
  /** Something changed that no frame carries: catch up. */
  z.object({ type: z.literal('stale') }),
  /** The first frame. From here on no event is missed, so this is the time to catch up. */
  z.object({ type: z.literal('ready') }),
  /** Phones and browsers cannot see protocol pings, so silence is judged by these. */
  z.object({ type: z.literal('heartbeat') }),
]);
export type Frame = z.infer<typeof frame>;

export const heartbeatIntervalMs = 25_000;

/** The close code for a token that is invalid, has expired, or whose sign-in has ended. */
export const socketUnauthenticated = 4401;
