import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useIsWide } from '@/components/ui';
import { selectRecords, useAccount } from '@/data';
import { toastError } from '@/features/errors';

/** Shows a thread: beside the list where there is room, and otherwise as a screen of its own. */
export function useOpenThread(): (threadId: string) => void {
  const navigation = useNavigation();
  const wide = useIsWide();
  return useCallback(
    (threadId) => {
      const params = { threadId };
      if (wide) navigation.navigate('Tabs', { screen: 'Messages', params }, { pop: true });
      else navigation.navigate('Thread', params);
    },
    [navigation, wide],
  );
}

/** Opens the thread with a person. Only a first one needs a connection. */
export function useStartThread({ replace = false } = {}): (userId: string) => Promise<void> {
  const account = useAccount();
  const navigation = useNavigation();
  const wide = useIsWide();
  const open = useOpenThread();
  return async (userId) => {
    try {
      const known = selectRecords(account.store.getState(), 'threads').find(({ participantIds }) =>
        participantIds.includes(userId),
      );
      const { id } = known ?? (await account.call('openThread', { body: { userId } }));
      if (!navigation.isFocused()) return;
      if (replace && !wide) navigation.dispatch(StackActions.replace('Thread', { threadId: id }));
      else open(id);
    } catch (error) {
      toastError(error);
    }
  };
}
