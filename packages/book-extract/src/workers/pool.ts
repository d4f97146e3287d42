import { PdfWorker } from './pdf-worker';
import type { WorkerJob } from './protocol';

/** Lets a fixed number of workers run at once, and the rest in the order they came. */
export class WorkerPool {
  private free: number;
  private readonly priority: number;
  private readonly waiting = new Set<() => void>();

  constructor(size: number, priority: number) {
    this.free = size;
    this.priority = priority;
  }

  get anyFree(): boolean {
    return this.free > 0;
  }

  async use<Result>(
    job: WorkerJob,
    signal: AbortSignal | undefined,
    work: (worker: PdfWorker) => Promise<Result>,
  ): Promise<Result> {
    signal?.throwIfAborted();
    if (this.anyFree) this.free--;
    else await this.turn(signal);
    const worker = new PdfWorker(job, this.priority, signal);
    try {
      return await work(worker);
    } finally {
      worker.close();
      const [next] = this.waiting;
      if (next) next();
      else this.free++;
    }
  }

  private turn(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      const enter = (): void => {
        this.waiting.delete(enter);
        signal?.removeEventListener('abort', leave);
        resolve();
      };
      const leave = (): void => {
        this.waiting.delete(enter);
        reject(signal?.reason);
      };
      this.waiting.add(enter);
      signal?.addEventListener('abort', leave, { once: true });
    });
  }
}
