// The entry point of a worker process. A bundle of the server needs it beside it as book-worker.js.
import { PdfRefusal } from '../refusal';
import type { Reply, Request, WorkerJob } from './protocol';
import { tasksFor } from './tasks';
import { startWatchdog } from './watchdog';

const [parent, jobJson = ''] = process.argv.slice(2);
const job: WorkerJob = JSON.parse(jobJson);
const tasks = tasksFor(job);

async function answer({ task, args }: Request): Promise<Reply> {
  try {
    return { value: await Reflect.apply(Reflect.get(tasks, task), tasks, args) };
  } catch (error) {
    if (error instanceof PdfRefusal) return { refusal: error.reason };
    // PDFium traps, or runs out of stack, only on what a file gave it.
    const trapped = error instanceof WebAssembly.RuntimeError || error instanceof RangeError;
    return trapped ? { refusal: 'damaged' } : { fault: error };
  }
}

const send = (reply: Reply): unknown => process.send?.(reply);

startWatchdog(Number(parent), job.limits.memoryBytes);
process.on('message', (request: Request) => void answer(request).then(send));
send({ value: null });
