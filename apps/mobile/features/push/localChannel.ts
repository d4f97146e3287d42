import { firstCharacters } from '@textbook/contract';
import { Platform } from 'react-native';
import type { Account } from '@/data';
import { partnerOf, selectCorrespondents } from '@/features/people';
import { backgroundTask } from '@/platform/backgroundTask';
import type { PushChannel } from './PushChannel';
import { watchUnread } from './watchUnread';

const BODY_LENGTH = 80;

/** The channel without a vendor: the socket while the app lives, and a background task after. */
export function createLocalChannel(account: Account): PushChannel {
  return {
    async register() {
      await backgroundTask.start();
      const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
      await account.call('putPushToken', { body: { token: `local:${account.key}`, platform } });
    },

    onMessage: (callback) =>
      watchUnread(account, ({ thread, arrived }) => {
        const people = selectCorrespondents(account.store.getState());
        const title = partnerOf(thread, account.userId, people).label;
        for (const { id: messageId, threadId, body } of arrived) {
          callback({ messageId, threadId, title, body: firstCharacters(body, BODY_LENGTH) });
        }
      }),

    async unregister() {
      await backgroundTask.stop();
      // The end of a sign-in drops its token on the server.
      if (!account.signal.aborted) await account.call('deletePushToken', {});
    },
  };
}
