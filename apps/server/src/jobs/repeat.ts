/** Runs `work` now, and again `pauseMs` after each run ends. Gives the way to stop it. */
export function repeat(
  pauseMs: number,
  work: () => unknown,
  report: (error: unknown) => void,
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let running = run();

  async function run(): Promise<void> {
    await Promise.resolve().then(work).catch(report);
    timer = setTimeout(() => (running = run()), pauseMs);
  }

  return async () => {
    await running;
    clearTimeout(timer);
  };
}
