import type { Limits } from '../limits';
import type { RefusalReason } from '../refusal';

export interface WorkerJob {
  path: string;
  limits: Limits;
  ocrFolder: string | undefined;
}

export interface Request {
  task: string;
  args: unknown[];
}

/** A worker sends one empty value when it is ready, and then one reply to each request. */
export type Reply = { value: unknown } | { refusal: RefusalReason } | { fault: unknown };
