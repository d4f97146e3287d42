import { Worker } from 'node:worker_threads';

// It has a thread of its own because the main one may be stuck inside PDFium.
const WATCH = `
  const { parent, memoryBytes } = process.getBuiltinModule('node:worker_threads').workerData;
  setInterval(() => {
    const orphaned = process.ppid !== parent;
    if (orphaned || process.memoryUsage.rss() > memoryBytes) process.kill(process.pid, 'SIGKILL');
  }, 100);`;

/** Kills this process once its parent is gone, or once it holds too much memory. */
export function startWatchdog(parent: number, memoryBytes: number): void {
  new Worker(WATCH, { eval: true, execArgv: [], workerData: { parent, memoryBytes } }).unref();
}
