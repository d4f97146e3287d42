import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { getPriority, setPriority } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { PdfRefusal } from '../refusal';
import type { Reply, Request, WorkerJob } from './protocol';
import type { Tasks } from './tasks';

const fromSource = import.meta.url.endsWith('.ts');
const entry = fileURLToPath(new URL(`book-worker.${fromSource ? 'ts' : 'js'}`, import.meta.url));
const execArgv = fromSource
  ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
  : [];

function nextReply(child: ChildProcess, timeoutMs?: number): Promise<Reply> {
  return new Promise((resolve) => {
    const timer = timeoutMs && setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    const settle = (reply: Reply): void => {
      clearTimeout(timer);
      child.off('message', settle).off('exit', onExit).off('error', onError);
      resolve(reply);
    };
    const onError = (fault: Error): void => settle({ fault });
    const onExit = (code: number | null, signal: string | null): void =>
      signal === 'SIGKILL' || signal === 'SIGABRT'
        ? settle({ refusal: 'damaged' })
        : onError(new Error(`A PDF worker ended with ${signal ?? `code ${code}`}`));
    child.on('message', settle).on('exit', onExit).on('error', onError);
  });
}

/**
 * One PDF, open in a process of its own. It takes one task at a time. A task that hangs, crashes or
 * exhausts memory is refused as damaged, and the next one gets a new process.
 */
export class PdfWorker {
  private child: ChildProcess | undefined;
  private readonly job: WorkerJob;
  private readonly priority: number;
  private readonly signal: AbortSignal | undefined;

  constructor(job: WorkerJob, priority: number, signal: AbortSignal | undefined) {
    this.job = job;
    this.priority = priority;
    this.signal = signal;
  }

  async run<Task extends keyof Tasks>(
    task: Task,
    ...args: Parameters<Tasks[Task]>
  ): Promise<Awaited<ReturnType<Tasks[Task]>>> {
    this.signal?.throwIfAborted();
    const reply = await this.ask({ task, args });
    if ('value' in reply) return reply.value as Awaited<ReturnType<Tasks[Task]>>;
    this.close();
    this.signal?.throwIfAborted();
    throw 'refusal' in reply ? new PdfRefusal(reply.refusal) : reply.fault;
  }

  close(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private async ask(request: Request): Promise<Reply> {
    if (!this.child?.connected) {
      this.child = this.start();
      const greeting = await nextReply(this.child);
      if (!('value' in greeting)) return greeting;
    }
    const { scanMs, stepMs } = this.job.limits;
    this.child.send(request);
    return nextReply(this.child, ['scan', 'finish'].includes(request.task) ? scanMs : stepMs);
  }

  private start(): ChildProcess {
    const child = fork(entry, [String(process.pid), JSON.stringify(this.job)], {
      execArgv,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      signal: this.signal,
      killSignal: 'SIGKILL',
    });
    // An abort between tasks is an error event with no task to report it to.
    child.on('error', () => undefined);
    const { priority } = this;
    if (child.pid && priority > getPriority()) setPriority(child.pid, priority);
    return child;
  }
}
