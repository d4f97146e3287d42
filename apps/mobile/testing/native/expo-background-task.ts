// Stands in for expo-background-task, with a scheduler that tests run.
import { definedTasks } from './expo-task-manager';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const scheduler = {
  registered: new Map<string, { minimumInterval?: number }>(),
  /** Runs what is registered, as the system does now and then. Gives each task's result. */
  wake: () =>
    Promise.all([...scheduler.registered.keys()].map((name) => definedTasks.get(name)!())),
};

export async function registerTaskAsync(name: string, options = {}) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  scheduler.registered.set(name, options);
}

export async function unregisterTaskAsync(name: string) {
  scheduler.registered.delete(name);
}
