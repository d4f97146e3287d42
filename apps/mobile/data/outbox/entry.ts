import { personalRoutes, type Call, type Changes, type RouteName } from '@textbook/contract';
import type { FailureCode } from '../api/ApiError';
import type { AnyCall } from '../api/http';

interface Queueing {
  /** For a `create`, the new record's id. An `edit` replaces an unsent one with the same id. */
  id: string;
  /**
   * A `create` (a comment, a message) fails after three attempts and then waits for a tap.
   * An `edit` (a score, a read mark) is tried until it gets through.
   */
  kind: 'create' | 'edit';
  /** Writes in one lane arrive in the order they were added. Lanes do not wait for each other. */
  lane: string;
  /** Records that screens show until the server has answered. Their `stamp` is ignored. */
  preview?: Changes;
  /** The fields that the write changes, if the rest of a preview is to come from the server's record. */
  fields?: string[];
}

export type QueuedWrite = {
  [Name in RouteName]: Queueing & { route: Name } & Call<Name>;
}[RouteName];

export interface OutboxEntry extends Queueing, AnyCall {
  route: RouteName;
  position: number;
  attempts: number;
  state: 'sending' | 'failed' | 'refused';
  /** Why it was refused or, while it is still `sending`, why the server has it wait. */
  refusal?: FailureCode;
}

export const isPersonal = ({ route }: OutboxEntry): boolean => route in personalRoutes;

/** A refused score must not reach an export, while refused words stay on screen to be rescued. */
export function showsPreview(entry: OutboxEntry): boolean {
  return entry.state !== 'refused' || entry.kind === 'create' || isPersonal(entry);
}
