import type { Group, Post } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tag, Text, Touchable } from '@/components/ui';
import { useAccountState } from '@/data';
import { selectTally, selectUnreadComments } from '@/features/comments';

interface Props {
  group: Group;
  post: Post;
  onPress?: () => void;
}

/** A post's live count of comments, and of those among them that are unread or open questions. */
export function CommentCount({ group, post, onPress }: Props): ReactNode {
  const { t } = useTranslation(['wall', 'comments', 'groups']);
  const { count, openQuestions } = useAccountState((state) => selectTally(state, post.id));
  const unread = useAccountState((state) =>
    onPress ? selectUnreadComments(state, post.id).length : 0,
  );
  const closed = post.commentsClosed;
  const tone = onPress ? 'accent' : 'muted';
  const invites = onPress && !group.archived && !group.muted;
  const invitation = t(closed ? 'post.closed' : 'post.comment');
  const label = count === 0 && (invites || closed) ? invitation : t('comments:count', { count });
  const waiting = openQuestions.length;
  const spoken = [
    label,
    unread > 0 && t('comments:unreadCount', { count: unread }),
    closed && count > 0 && t('post.closed'),
    waiting > 0 && t('groups:openQuestions', { count: waiting }),
  ];

  const frame = {
    'aria-label': spoken.filter(Boolean).join(', '),
    className: 'min-h-12 grow flex-row items-center gap-2 pl-4',
    children: (
      <>
        <Icon name={closed ? 'lock-closed-outline' : 'chatbubble-outline'} size={18} tone={tone} />
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {unread > 0 && <Tag tone="onAccent" label={t('comments:unreadCount', { count: unread })} />}
        {unread === 0 && waiting > 0 && (
          <Tag icon="help-circle" tone="caution" label={String(waiting)} />
        )}
      </>
    ),
  };
  return onPress ? <Touchable onPress={onPress} {...frame} /> : <View accessible {...frame} />;
}
