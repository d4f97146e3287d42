import { useNavigation } from '@react-navigation/native';
import type { Group, Post } from '@textbook/contract';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { Box, Button, EmptyState, List, Notice, RowGroup, Screen } from '@/components/ui';
import { useAccount, useAccountState } from '@/data';
import { NewMembers } from '@/features/activity';
import { StrandedComments, UnsentNotice } from '@/features/comments';
import {
  describeGroup,
  JoinCode,
  TeacherRequests,
  TeacherRow,
  useMembers,
  WithGroup,
} from '@/features/groups';
import { PinnedStrip } from './PinnedStrip';
import { PostCard } from './PostCard';
import { QuestionsChip } from './QuestionsChip';
import { selectFeed } from './selectors';
import { TeacherBar } from './TeacherBar';
import { useFeed } from './useFeed';

export function WallScreen({ route }: ScreenProps<'Wall'>): ReactNode {
  return (
    <WithGroup groupId={route.params.groupId}>
      {(group) => <Wall key={group.id} group={group} />}
    </WithGroup>
  );
}

/** `onBack` is null where the wall is a pane beside the list of groups. */
export function Wall({ group, onBack }: { group: Group; onBack?: null }): ReactNode {
  const { t } = useTranslation(['wall', 'groups']);
  const { navigate } = useNavigation();
  const { catchUp } = useAccount();
  const feed = useFeed(group);
  const groupId = group.id;
  const { justRead } = feed;
  // The wall renders as posts come into view, and a new function would render every row with it.
  const renderPost = useCallback(
    ({ item }: { item: Post }) => (
      <PostCard group={group} post={item} justRead={justRead.includes(item.id)} />
    ),
    [group, justRead],
  );

  return (
    <Screen
      scroll={false}
      title={group.name}
      subline={describeGroup(group)}
      onBack={onBack}
      actions={[
        {
          icon: 'search',
          label: t('search.title'),
          onPress: () => navigate('WallSearch', { groupId }),
        },
        {
          icon: 'people-outline',
          label: t('groups:details'),
          onPress: () => navigate('Group', { groupId }),
        },
      ]}
    >
      <List
        {...feed.listProps}
        onRefresh={catchUp}
        ListHeaderComponent={<WallHeader group={group} />}
        ListEmptyComponent={<EmptyWall group={group} />}
        renderItem={renderPost}
      />
      {feed.heldBack > 0 && (
        <Button
          compact
          icon="arrow-up"
          label={t('groups:unread', { count: feed.heldBack })}
          className="absolute top-2 self-center !rounded-full"
          onPress={feed.showNewest}
        />
      )}
      {feed.unreadBelow > 0 && (
        <Button
          compact
          icon="arrow-down"
          label={t('nextUnread', { count: feed.unreadBelow })}
          className="absolute bottom-4 self-center !rounded-full"
          onPress={feed.showUnread}
        />
      )}
    </Screen>
  );
}

const WallHeader = memo(function WallHeader({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation(['wall', 'errors']);
  const { teaches } = group;
  const members = useMembers(group.id).active;
  const { pinned, published } = useAccountState((state) => selectFeed(state, group.id));
  return (
    <Box className="gap-3 pb-3">
      {group.archived && <Notice tone="muted" icon="archive" message={t('archived')} />}
      {group.muted && <Notice tone="caution" icon="volume-mute" message={t('errors:api.muted')} />}
      {teaches ? (
        <TeacherBar group={group} />
      ) : (
        <RowGroup>
          <TeacherRow group={group} />
        </RowGroup>
      )}
      {!teaches && <QuestionsChip groupId={group.id} />}
      <TeacherRequests group={group} />
      {/* Until the class is in, and lessons have begun. */}
      {(members.length === 0 || published.length === 0) && <JoinCode group={group} />}
      {teaches && <NewMembers group={group} />}
      <UnsentNotice groupId={group.id} />
      <StrandedComments groupId={group.id} />
      <PinnedStrip posts={pinned} />
    </Box>
  );
});

function EmptyWall({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('wall');
  const { teaches } = group;
  const message = teaches ? t('empty.teacher') : t('empty.student', { teacher: group.teacherName });
  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('empty.title')}
      message={group.archived ? undefined : message}
    />
  );
}
