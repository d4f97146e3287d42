import type { Group, Post } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { Box, EmptyState, Screen, useIsWide } from '@/components/ui';
import { useGroupIsWhole, useRecord } from '@/data';
import { AfterFirstFetch, Unfetched } from '@/features/errors';
import { StrandedDraft, StrandedComments, Thread } from '@/features/comments';
import { PostCard } from './PostCard';
import { useArchivedGroupOf } from './useArchivedGroupOf';
import { useAttention } from './useAttention';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  return <OpenedPost key={route.params.postId} {...route.params} />;
}

interface Props {
  postId: string;
  commentId?: string;
  /** In a pane beside a list it has no back button, and no room for panes of its own. */
  inPane?: boolean;
}

/** A post with its comments. */
export function OpenedPost({ postId, ...props }: Props): ReactNode {
  const { t } = useTranslation('wall');
  const post = useRecord('posts', postId);
  const located = useArchivedGroupOf(postId, post === undefined);
  const groupId = post?.groupId ?? located ?? '';
  const group = useRecord('groups', groupId);
  const whole = useGroupIsWhole(groupId);
  const waiting = group ? !whole : located === undefined;
  if (post && group && !waiting) return <Discussion {...{ group, post }} {...props} />;
  return (
    <Screen title={t('post.title')} onBack={props.inPane ? null : undefined}>
      {waiting ? (
        <Unfetched />
      ) : (
        <AfterFirstFetch>
          <EmptyState
            icon="newspaper-outline"
            title={t('post.gone')}
            message={t('post.goneMessage')}
          />
        </AfterFirstFetch>
      )}
      <StrandedComments />
      <StrandedDraft postId={postId} />
    </Screen>
  );
}

function Discussion(props: Omit<Props, 'postId'> & { group: Group; post: Post }): ReactNode {
  const { group, post, commentId, inPane } = props;
  const { t } = useTranslation('wall');
  const sideBySide = useIsWide() && !inPane;
  useAttention(group, [post]);

  const card = <PostCard opened group={group} post={post} />;
  const heading = { title: t('post.title'), subline: group.name };
  const thread = { group, post, commentId };
  return (
    <Box className="flex-1 flex-row">
      {sideBySide && (
        <Box className="w-[44%] border-r border-hairline">
          <Screen {...heading}>{card}</Screen>
        </Box>
      )}
      {sideBySide ? (
        <Thread {...thread} title={t('post.comments')} onBack={null} />
      ) : (
        <Thread {...thread} {...heading} onBack={inPane ? null : undefined}>
          {card}
        </Thread>
      )}
    </Box>
  );
}
