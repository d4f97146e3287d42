import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const NAME = 'catch-up';

/** The least that Android allows. Left out, it is 12 hours on iOS and 24 on Android. */
const INTERVAL_MINUTES = 15;

/** Work that the system runs now and then while the app is not in front, at times of its choosing. */
export const backgroundTask = {
  /** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
  define(work: () => Promise<void>): void {
    TaskManager.defineTask(NAME, () =>
      work().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  start: (): Promise<void> =>
    BackgroundTask.registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }),
  stop: (): Promise<void> => BackgroundTask.unregisterTaskAsync(NAME),
};
