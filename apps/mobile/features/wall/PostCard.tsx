import { useNavigation } from '@react-navigation/native';
import type { Group, Post } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { Box, Card, Text } from '@/components/ui';
import { useAccountState } from '@/data';
import { QuoteCard } from '@/features/comments';
import { MaterialRow } from '@/features/downloads';
import { DueTile, hasDueDate } from '@/features/due';
import { CommentCount } from './CommentCount';
import { PostByline } from './PostByline';
import { PostText } from './PostText';
import { SeenBy } from './SeenBy';
import { UnsavedEdit } from './UnsavedEdit';
import { selectIsUnread } from './selectors';

interface Props {
  group: Group;
  post: Post;
  /** On its own screen it is shown whole, and leads nowhere. */
  opened?: boolean;
  /** Keeps the dot of a post that was unread when it came into view. */
  justRead?: boolean;
}

export const PostCard = memo(function PostCard(props: Props): ReactNode {
  const { group, post, opened = false, justRead = false } = props;
  const { id: postId, quote, materialIds, scheduledFor } = post;
  const navigation = useNavigation();
  const { teaches } = group;
  const unread = useAccountState((state) => selectIsUnread(state, group, post));
  const published = scheduledFor === null;
  const open = opened ? undefined : (): void => navigation.navigate('Post', { postId });

  return (
    <Card role="article">
      <PostByline group={group} post={post} unread={!opened && (unread || justRead)} />
      {teaches && !group.archived && <UnsavedEdit postId={postId} />}
      {post.title !== '' && (
        <Text role="heading" aria-level={2} variant="heading" className="-mb-1.5">
          {post.title}
        </Text>
      )}
      <PostText post={post} onOpen={published ? open : undefined} />
      {hasDueDate(post) && <DueTile post={post} group={group} />}
      {quote && <QuoteCard quote={quote} source={{ postId }} />}
      {materialIds.map((id) => (
        <MaterialRow key={id} materialId={id} />
      ))}
      {published && (
        <Box className="-mx-4 -mb-4 flex-row flex-wrap items-center border-t border-hairline pr-0.5">
          <CommentCount group={group} post={post} onPress={open} />
          {teaches && <SeenBy group={group} postId={postId} />}
        </Box>
      )}
    </Card>
  );
});
