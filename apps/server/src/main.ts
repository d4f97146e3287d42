#!/usr/bin/env node
import { runCommandLine } from './admin/commandLine';
import { reasonFor } from './failure';

try {
  console.log(await runCommandLine(process.argv.slice(2), process.env));
} catch (error) {
  console.error(reasonFor(error));
  process.exitCode = 1;
}
