import { openAppDevice } from '@/data';
import { backgroundTask } from '@/platform/backgroundTask';
import { notifierOf } from './notifier';

/** Has the system's background task fetch what a suspended app missed, and notify of it. */
export function defineBackgroundCatchUp(): void {
  backgroundTask.define(async () => {
    const { account } = (await openAppDevice()).store.getState();
    if (!account) return backgroundTask.stop();
    const notifier = notifierOf(account);
    // The system may suspend the app as soon as this resolves, even after a failed later page.
    await account.catchUp().finally(notifier.settled);
  });
}
