import { randomUUID } from 'node:crypto';
import type { Db, JobKind, Row } from '../db/schema';
import { refuse } from '../refusal';
import { fromNow, now } from '../time';

/** How long after its server last renewed it a claim lapses, and the job goes to another. */
export const LEASE_MS = 15_000;

export async function addJob(db: Db, kind: JobKind, fileKey: string): Promise<void> {
  const job = { id: randomUUID(), kind, fileKey, dueAt: now(), claim: null, attempts: 0 };
  await db.insertInto('jobs').values(job).execute();
}

export interface Retry {
  delayMs: number;
  /** Whether the try that has just ended is held against the job. */
  counts: boolean;
}

/** A job that this process holds. */
export class Claim {
  readonly job: Row<'jobs'>;
  private readonly controller = new AbortController();
  /** Aborts when the job is cancelled, goes to another server, or this one stops. */
  readonly signal = this.controller.signal;

  constructor(job: Row<'jobs'>) {
    this.job = job;
  }

  abort(): void {
    this.controller.abort();
  }

  async renew(db: Db): Promise<void> {
    if (!(await this.update(db, { dueAt: fromNow(LEASE_MS) }))) this.abort();
  }

  /** Call in a write that saves part of the work. It undoes that write if the job is not ours. */
  async progress(db: Db): Promise<void> {
    if (!(await this.update(db, { attempts: 0 }))) this.lost();
  }

  /** Call in the write that saves the outcome. It undoes that write if the job is not ours. */
  async finish(db: Db): Promise<void> {
    const { id, claim } = this.job;
    const removal = db.deleteFrom('jobs').where('id', '=', id).where('claim', '=', claim);
    if (!(await removal.returning('id').executeTakeFirst())) this.lost();
  }

  /** Hands the job back, unless it is finished or was cancelled meanwhile. */
  async release(db: Db, { delayMs, counts }: Retry): Promise<void> {
    const refund = !counts && { attempts: Math.max(this.job.attempts - 1, 0) };
    if (!(await this.update(db, { claim: null, dueAt: fromNow(delayMs), ...refund }))) this.abort();
  }

  private lost(): never {
    this.abort();
    refuse('unavailable');
  }

  private async update(db: Db, change: Partial<Row<'jobs'>>): Promise<boolean> {
    const { id, claim } = this.job;
    const update = db.updateTable('jobs').set(change).where('id', '=', id);
    const { numUpdatedRows } = await update.where('claim', '=', claim).executeTakeFirst();
    return numUpdatedRows > 0;
  }
}
