// Stands in for expo-task-manager.
export const definedTasks = new Map<string, () => Promise<unknown>>();

export function defineTask(name: string, run: () => Promise<unknown>) {
  definedTasks.set(name, run);
}
