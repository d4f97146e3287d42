import {
  personalRoutes,
  type Assessment,
  type Call,
  type Changes,
  type Member,
  type RouteName,
} from '@textbook/contract';
import type { FailureCode } from '../api/ApiError';
import type { AnyCall } from '../api/http';

/** What a mark was given for, and to whom. Any of it may be gone from the server by now. */
export interface MarkContext {
  assessment: Assessment;
  groupName: string;
  student: Pick<Member, 'displayName' | 'registerName' | 'email'>;
}

interface Queueing {
  /** For a `create`, the new record's id. An `edit` replaces an unsent one with the same id. */
  id: string;
  /**
   * Both are tried until they get through or are refused. A `create` (a comment, a message) is
   * shown as failed after three attempts, and an `edit` (a score, a read mark) never is.
   */
  kind: 'create' | 'edit';
  /** Writes in one lane arrive in the order they were added. Lanes do not wait for each other. */
  lane: string;
  /** Records that screens show until the server has answered. Their `stamp` is ignored. */
  preview?: Changes;
  /** The fields that the write changes, if the rest of a preview is to come from the server's record. */
  fields?: string[];
  /** For a mark: what to show it under, should its assessment or student be gone. */
  context?: MarkContext;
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

/** Whether it carries something that the user typed or made, unlike a read mark or a deletion. */
export const holdsWork = (entry: OutboxEntry): boolean =>
  entry.kind === 'create' || entry.route === 'putGrade' || isPersonal(entry);

/** A refused score must not reach an export, while refused words stay on screen to be rescued. */
export function showsPreview(entry: OutboxEntry): boolean {
  return entry.state !== 'refused' || entry.kind === 'create' || isPersonal(entry);
}
