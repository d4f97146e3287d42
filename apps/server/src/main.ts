#!/usr/bin/env node
import { runCommandLine } from './admin/commandLine';
import { reasonFor } from './failure';

// A school's files are for this user alone, even in a folder that others can open.
process.umask(0o077);

try {
  console.log(await runCommandLine(process.argv.slice(2), process.env));
} catch (error) {
  console.error(reasonFor(error));
  process.exitCode = 1;
}
