import type { Reporter, TestModule } from 'vitest/node';

/** Fails a run in which a test was skipped, unless it lies in one of these folders. */
export function noSkips(excusedFolders: string[] = []): Reporter {
  return {
    onTestRunEnd(modules: readonly TestModule[]) {
      for (const { relativeModuleId: file, children } of modules) {
        if (excusedFolders.some((folder) => file.startsWith(`${folder}/`))) continue;
        for (const { fullName } of children.allTests('skipped')) {
          console.error(`Skipped, where every test must run: ${file} > ${fullName}`);
          process.exitCode = 1;
        }
      }
    },
  };
}
