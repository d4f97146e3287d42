import type { Reporter, TestModule } from 'vitest/node';

/** With `FORBID_SKIPS`, a reporter that fails the run if a test outside these folders is skipped. */
export function noSkips(excusedFolders: string[] = []): Reporter[] {
  function onTestRunEnd(modules: readonly TestModule[]) {
    for (const { relativeModuleId: file, children } of modules) {
      if (excusedFolders.some((folder) => file.startsWith(`${folder}/`))) continue;
      for (const { fullName } of children.allTests('skipped')) {
        console.error(`Skipped, where every test must run: ${file} > ${fullName}`);
        process.exitCode = 1;
      }
    }
  }
  return process.env.FORBID_SKIPS ? [{ onTestRunEnd }] : [];
}
