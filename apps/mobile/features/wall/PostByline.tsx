import type { Group, Post } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Box, Dot, IconButton, Text, useFormats } from '@/components/ui';
import { Ago } from '@/features/conversation';
import { usePostMenu } from './usePostMenu';

interface Props {
  group: Group;
  post: Post;
  unread: boolean;
}

export function PostByline({ group, post, unread }: Props): ReactNode {
  const { t } = useTranslation('wall');
  const formats = useFormats();
  const { scheduledFor, createdAt, editedAt, pinned } = post;

  return (
    <Box className="flex-row items-center gap-3">
      <Avatar name={group.teacherName} />
      <Box className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {group.teacherName}
        </Text>
        <Text variant="caption" tone={scheduledFor ? 'accent' : 'muted'}>
          {scheduledFor ? (
            t('schedule.when', { when: formats.dateTime(scheduledFor) })
          ) : (
            <Ago when={createdAt} />
          )}
          {editedAt && ` · ${t('post.edited')}`}
          {pinned && ` · ${t('pinned')}`}
        </Text>
      </Box>
      {unread && <Dot size={10} label={t('unread')} />}
      {group.teaches && <PostOptions group={group} post={post} />}
    </Box>
  );
}

function PostOptions({ group, post }: Omit<Props, 'unread'>): ReactNode {
  const { t } = useTranslation('wall');
  const openMenu = usePostMenu(group, post);
  return (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      label={t('post.options')}
      className="-my-1 -mr-2"
      onPress={openMenu}
    />
  );
}
