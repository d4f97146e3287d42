import type { Comment, Group, Post } from '@textbook/contract';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput } from 'react-native';
import { Box, Button, List, Screen, Text } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { reopenDraft, writeAt } from './drafts';
import { commentBarrier } from './rules';
import { threadRows } from './threadRows';
import { useThreadReading } from './useThreadReading';
import { useThreadScroll } from './useThreadScroll';

/** Longer than a comment in view takes to be read, so the button never flashes for one. */
const UNREAD_BUTTON_DELAY_MS = 800;

interface Props extends Pick<ComponentProps<typeof Screen>, 'title' | 'subline' | 'onBack'> {
  group: Group;
  post: Post;
  /** The comment to open at. Without one, that is the first unread. */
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
  const { newIds, next, unreadCount, ...reading } = useThreadReading(post.id, rows);
  const { listProps, reveal } = useThreadScroll(rows, commentId ?? next?.id);
  const box = useRef<TextInput>(null);
  const [tappedId, setTappedId] = useState<string>();
  const open = commentBarrier(group, post) === null;

  const [marked, setMarked] = useState({ commentId, id: commentId });
  function show(id: string | undefined): void {
    setMarked({ commentId, id });
    if (id) reveal(id);
  }
  // A link to another comment of this post comes to the screen that is open.
  if (marked.commentId !== commentId) show(commentId);

  const reply = useCallback(
    ({ id, parentId }: Comment) => {
      setTappedId(id);
      writeAt(account, { postId: post.id, parentId: parentId ?? id }).catch(() => undefined);
      box.current?.focus();
    },
    [account, post.id],
  );

  const [editing, setEditing] = useState(false);
  const edit = useCallback(
    (comment: Comment) => {
      setEditing(true);
      return reopenDraft(account, comment);
    },
    [account],
  );

  function onSent(id: string): void {
    setEditing(false);
    reveal(id);
  }

  return (
    <Screen
      {...frame}
      scroll={false}
      footer={<CommentBox ref={box} {...{ group, post, tappedId, editing, onSent }} />}
    >
      <List
        {...listProps}
        {...reading.listProps}
        gap={0}
        data={rows}
        keyExtractor={({ id }) => id}
        onRefresh={account.catchUp}
        ListHeaderComponent={children ? <Box className="pb-2">{children}</Box> : null}
        ListEmptyComponent={
          <Text tone="muted" className="py-6 text-center">
            {t(open ? 'none' : 'noneReadOnly')}
          </Text>
        }
        renderItem={({ item: { id, comment, root } }) =>
          comment ? (
            <CommentRow
              {...{ group, comment, root }}
              marked={id === marked.id}
              isNew={newIds.has(id)}
              onEdit={edit}
              onReply={open ? reply : undefined}
            />
          ) : (
            <Text variant="label" weight="regular" tone="muted" className="pb-1 pt-3">
              {t('deleted')}
            </Text>
          )
        }
      />
      {next && (
        <UnreadButton count={unreadCount} below={next.below} onPress={() => reveal(next.id)} />
      )}
    </Screen>
  );
}

function UnreadButton(props: { count: number; below: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation('wall');
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), UNREAD_BUTTON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;
  return (
    <Button
      compact
      icon={props.below ? 'arrow-down' : 'arrow-up'}
      label={t('nextUnread', { count: props.count })}
      className="absolute bottom-3 self-center !rounded-full"
      onPress={props.onPress}
    />
  );
}
