import type { Comment, Group, Post } from '@textbook/contract';
import { useCallback, useMemo, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { List, Screen, Text } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { writeAt } from './drafts';
import { commentBarrier } from './rules';
import { threadRows } from './threadRows';
import { useThreadScroll } from './useThreadScroll';

interface Props extends Pick<ComponentProps<typeof Screen>, 'title' | 'subline' | 'onBack'> {
  group: Group;
  post: Post;
  /** The comment to open at. */
  commentId?: string;
  /** Scrolls with the comments, above them. */
  children?: ReactNode;
}

/** A post's comments, over the box to add one. */
export function Thread({ group, post, commentId, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const account = useAccount();
  const comments = useRecords('comments', post.id);
  const rows = useMemo(() => threadRows(comments), [comments]);
  const { listProps, reveal } = useThreadScroll(rows, commentId);
  const box = useRef<TextInput>(null);
  const [tappedId, setTappedId] = useState<string>();
  const open = commentBarrier(group, post) === null;

  const reply = useCallback(
    ({ id, parentId }: Comment) => {
      setTappedId(id);
      writeAt(account, { postId: post.id, parentId: parentId ?? id }).catch(() => undefined);
      box.current?.focus();
    },
    [account, post.id],
  );

  return (
    <Screen
      {...frame}
      scroll={false}
      footer={<CommentBox ref={box} {...{ group, post, tappedId }} onSent={reveal} />}
    >
      <List
        {...listProps}
        gap={0}
        data={rows}
        keyExtractor={({ id }) => id}
        onRefresh={account.catchUp}
        ListHeaderComponent={children ? <View className="pb-2">{children}</View> : null}
        ListEmptyComponent={
          <Text tone="muted" className="py-6 text-center">
            {t(open ? 'none' : 'noneReadOnly')}
          </Text>
        }
        renderItem={({ item: { id, comment, root } }) =>
          comment ? (
            <CommentRow
              {...{ group, comment, root }}
              marked={id === commentId}
              onReply={open ? reply : undefined}
            />
          ) : (
            <Text variant="label" weight="regular" tone="muted" className="pb-1 pt-3">
              {t('deleted')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
