import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { EmptyState, List, Screen } from '@/components/ui';
import { useAccountState } from '@/data';
import { WithGroup } from '@/features/groups';
import { PostCard } from './PostCard';
import { selectFeed } from './selectors';

export function ScheduledPostsScreen({ route }: ScreenProps<'ScheduledPosts'>): ReactNode {
  const { t } = useTranslation('wall');
  const { groupId } = route.params;
  const { scheduled } = useAccountState((state) => selectFeed(state, groupId));
  return (
    <WithGroup groupId={groupId}>
      {(group) => (
        <Screen scroll={false} title={t('schedule.title')} subline={group.name}>
          <List
            data={scheduled}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PostCard group={group} post={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="time-outline"
                title={t('schedule.none')}
                message={t('schedule.noneMessage')}
              />
            }
          />
        </Screen>
      )}
    </WithGroup>
  );
}
