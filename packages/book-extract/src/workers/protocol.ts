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

/** A worker says `ready` once, and then answers each request with one of the others. */
export type Reply =
  { ready: true } | { value: unknown } | { refusal: RefusalReason } | { fault: unknown };
