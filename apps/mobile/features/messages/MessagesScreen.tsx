import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabRoutes } from '@/components/navigation';
import { Box, EmptyState, List, TabScreen, TwoPane, useIsWide } from '@/components/ui';
import { useAccount, useAllLocal, useMe } from '@/data';
import { AfterFirstFetch } from '@/features/errors';
import { drafts, useThreadSummaries, useUnreadCount, type ThreadSummary } from './state';
import { StrandedMessages } from './StrandedMessages';
import { ThreadCard } from './ThreadCard';
import { ThreadView } from './ThreadView';
import { useOpenThread } from './useOpenThread';

/** The Messages tab. `notice` stands above the threads. */
export function MessagesScreen({ notice }: { notice?: ReactNode }): ReactNode {
  const { t } = useTranslation('messages');
  const chosen = useRoute<RouteProp<TabRoutes, 'Messages'>>().params?.threadId;
  const wide = useIsWide();
  return (
    <TwoPane
      list={<ThreadList notice={notice} chosen={wide ? chosen : undefined} />}
      detail={
        chosen ? (
          <ThreadView key={chosen} threadId={chosen} inPane />
        ) : (
          <Box className="flex-1 items-center justify-center p-5">
            <EmptyState
              icon="chatbubble-ellipses-outline"
              title={t('choose.title')}
              message={t('choose.message')}
            />
          </Box>
        )
      }
    />
  );
}

/**
 * Sending marks to a class would otherwise bury a student's message. The thread that is open beside
 * the list stays where it was chosen.
 */
function useUnreadFirst(summaries: ThreadSummary[], chosen?: string): ThreadSummary[] {
  const [held, setHeld] = useState<{ id?: string; unread?: boolean }>({});
  if (held.id !== chosen) {
    const unread = summaries.some(
      ({ thread, unread }) => thread.id === chosen && unread.length > 0,
    );
    setHeld({ id: chosen, unread });
  }
  return useMemo(() => {
    const rank = ({ thread, unread }: ThreadSummary): number =>
      Number(thread.id === held.id ? held.unread : unread.length > 0);
    return [...summaries].sort((a, b) => rank(b) - rank(a));
  }, [summaries, held]);
}

function ThreadList({ notice, chosen }: { notice: ReactNode; chosen?: string }): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const account = useAccount();
  const { role } = useMe();
  const count = useUnreadCount();
  const open = useOpenThread();
  const summaries = useUnreadFirst(useThreadSummaries(), chosen);
  const unsent = useAllLocal(drafts);
  // Picking someone creates a thread, but it is listed only once it has any text.
  const shown = useMemo(
    () => summaries.filter(({ thread, last }) => last || unsent[thread.id] || thread.id === chosen),
    [summaries, unsent, chosen],
  );
  const compose = { label: t('newMessage'), onPress: () => navigation.navigate('NewMessage') };

  return (
    <TabScreen
      title={t('title')}
      subline={count > 0 ? t('unread', { count }) : t('subline')}
      actions={[{ icon: 'create-outline', ...compose }]}
      scroll={false}
    >
      <List
        data={shown}
        gap={8}
        keyExtractor={({ thread }) => thread.id}
        renderItem={({ item }) => (
          <ThreadCard summary={item} selected={item.thread.id === chosen} onOpen={open} />
        )}
        onRefresh={account.catchUp}
        ListHeaderComponent={
          <>
            {notice}
            <StrandedMessages />
          </>
        }
        ListEmptyComponent={
          <AfterFirstFetch of="own">
            <EmptyState
              icon="chatbubbles-outline"
              title={t('empty.title')}
              message={t(`empty.${role}`)}
              action={compose}
            />
          </AfterFirstFetch>
        }
      />
    </TabScreen>
  );
}
