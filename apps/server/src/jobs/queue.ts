import { randomUUID } from 'node:crypto';
import type { Db, JobKind } from '../db/schema';
import { outageOf } from '../outage';
import { fromNow, MINUTE, now } from '../time';
import { Claim, LEASE_MS, type Retry } from './claim';
import { repeat } from './repeat';

interface JobRunner {
  /** How many one process runs at once. */
  atOnce: number;
  /** Ends with `claim.finish`. If it throws, the job is tried again, later each time. */
  run(claim: Claim): Promise<void>;
}

export type JobRunners = Record<JobKind, JobRunner>;

const POLL_MS = 250;
const OUTAGE_PAUSE_MS = 10_000;

/** A shutdown or an outage is no fault of the job's, so no number of them uses up its tries. */
function retryOf({ job: { attempts }, signal }: Claim, error: unknown): Retry {
  if (attempts === 0 || signal.aborted) return { delayMs: 0, counts: false };
  if (outageOf(error)) return { delayMs: OUTAGE_PAUSE_MS, counts: false };
  return { delayMs: Math.min(1000 * 4 ** (attempts - 1), 30 * MINUTE), counts: true };
}

/** Work on files that must outlive a crash. It waits in the database, and one server claims it. */
export class JobQueue {
  private readonly db: Db;
  private readonly report: (error: unknown) => void;
  private readonly held = new Map<Claim, Promise<unknown>>();
  private loops: (() => Promise<void>)[] = [];

  constructor(db: Db, report: (error: unknown) => void) {
    this.db = db;
    this.report = report;
  }

  /** A server that is `alone` on its database need not wait for its old claims to lapse. */
  async start(runners: JobRunners, { alone }: { alone: boolean }): Promise<void> {
    if (alone) await this.db.updateTable('jobs').set({ claim: null, dueAt: now() }).execute();
    const renew = (): Promise<unknown> =>
      Promise.all([...this.held.keys()].map((claim) => claim.renew(this.db)));
    this.loops = [
      repeat(POLL_MS, () => this.claimDue(runners), this.report),
      repeat(LEASE_MS / 5, renew, this.report),
    ];
  }

  async stop(): Promise<void> {
    await Promise.all(this.loops.map((stop) => stop()));
    for (const claim of this.held.keys()) claim.abort();
    await Promise.allSettled(this.held.values());
  }

  /** Adds a job that runs unless `work` finishes it: the way to clean up even after a crash. */
  async unlessFinished<Result>(
    kind: JobKind,
    fileKey: string,
    work: (claim: Claim) => Promise<Result>,
  ): Promise<Result> {
    const job = { id: randomUUID(), kind, fileKey, attempts: 0, ...newLease() };
    await this.db.insertInto('jobs').values(job).execute();
    return this.hold(new Claim(job), work);
  }

  private hold<Result>(claim: Claim, work: (claim: Claim) => Promise<Result>): Promise<Result> {
    const release = async (error?: unknown): Promise<void> => {
      await claim.release(this.db, retryOf(claim, error)).catch(this.report);
      this.held.delete(claim);
    };
    const outcome = work(claim).then(
      (result) => release().then(() => result),
      (error: unknown) => release(error).then(() => Promise.reject(error)),
    );
    this.held.set(claim, outcome);
    return outcome;
  }

  private async claimDue(runners: JobRunners): Promise<void> {
    const time = now();
    const jobs = this.db.selectFrom('jobs').select(['id', 'kind']);
    for (const { id, kind } of await jobs.where('dueAt', '<=', time).orderBy('dueAt').execute()) {
      const held = [...this.held.keys()].map(({ job }) => job);
      // Its claim lapsed while the database was away, and is about to be renewed.
      if (held.some((job) => job.id === id)) continue;
      const running = held.filter((job) => job.kind === kind && job.attempts);
      if (running.length >= runners[kind].atOnce) continue;
      const job = await this.db
        .updateTable('jobs')
        .set((eb) => ({ ...newLease(), attempts: eb('attempts', '+', 1) }))
        .where('id', '=', id)
        .where('dueAt', '<=', time)
        .returningAll()
        .executeTakeFirst();
      if (!job) continue;
      const claim = new Claim(job);
      this.hold(claim, runners[kind].run).catch((error: unknown) => {
        // A job fails as a matter of course when its book is replaced or deleted under it.
        if (!claim.signal.aborted) this.report(error);
      });
    }
  }
}

function newLease(): { claim: string; dueAt: string } {
  return { claim: randomUUID(), dueAt: fromNow(LEASE_MS) };
}
