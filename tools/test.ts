// `npm test`: its stages side by side. Each stage's output is printed whole, in this order.
import { availableParallelism, getPriority, setPriority } from 'node:os';
import { resolve } from 'node:path';
import concurrently from 'concurrently';
import { bin } from '../package.json';
import { build } from './build';

/** Longest first, so that the short ones fill the cores at the end. */
const STAGES = ['test:browser', 'test:phones', 'test:unit', 'lint', 'types'];

/** The server reads scans at the lowest priority, 19, and would starve beside tests at the usual 0. */
const PRIORITY = 15;

setPriority(Math.max(PRIORITY, getPriority()));

await build('server');
process.env.TEST_SERVER_BUILD = resolve(bin['student-teacher-textbook']);

const { result } = concurrently(
  STAGES.map((name) => ({ name, command: `npm run ${name}` })),
  {
    maxProcesses: availableParallelism() < 4 ? 2 : 3,
    group: true,
    prefix: 'none',
    timings: true,
  },
);
await result.catch(() => (process.exitCode = 1));
