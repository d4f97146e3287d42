import { useNavigation } from '@react-navigation/native';
import { headlineOf } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Dot, RoundIcon, Text, Touchable } from '@/components/ui';
import { useAccount, useRecord } from '@/data';
import { oneLine, QuestionTag, writeAt } from '@/features/comments';
import { Ago } from '@/features/conversation';
import { attempt } from '@/features/errors';
import type { Entry } from './entries';
import { useNames } from './useNames';

const looks = {
  answer: { name: 'checkmark', tone: 'success' },
  reply: { name: 'return-down-forward', tone: 'accent' },
  alsoReplied: { name: 'return-down-forward', tone: 'accent' },
  question: { name: 'help', tone: 'caution' },
  comments: { name: 'chatbubble', tone: 'accent' },
  joined: { name: 'person-add', tone: 'accent' },
  asksToTeach: { name: 'swap-horizontal', tone: 'caution' },
} as const;

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation(['activity', 'wall']);
  const account = useAccount();
  const { navigate } = useNavigation();
  const { kind, group } = entry;
  const comments = 'members' in entry ? [] : entry.comments;
  const [comment] = comments;
  const who = useNames(
    group,
    'members' in entry
      ? entry.members.map((one) => one.userId)
      : comments.map((one) => one.authorId),
  );
  const post = useRecord('posts', comment?.postId ?? '', group.id);
  const subject = ('root' in entry && entry.root?.body) || (post && headlineOf(post));

  function open(): void {
    if (!comment) return navigate(kind === 'joined' ? 'Group' : 'Wall', { groupId: group.id });
    const { id, postId, questionState } = comment;
    if (questionState === 'open') void attempt(writeAt(account, { postId, parentId: id }));
    navigate('Post', { postId, commentId: comments.at(-1)?.id });
  }

  return (
    <Touchable className="flex-row gap-3 rounded-2xl bg-card p-3.5" onPress={open}>
      <RoundIcon {...looks[kind]} size={36} />
      <Box className="flex-1 gap-1">
        <Text variant="label" weight="semibold" className="text-left">
          {t(`kind.${kind}`, who)}
        </Text>
        {comment && (
          <Text numberOfLines={3} className="text-left">
            {oneLine(comment.body)}
          </Text>
        )}
        {!!subject && (
          <Text variant="caption" tone="muted" numberOfLines={1} className="text-left">
            {t('under', { text: oneLine(subject) })}
          </Text>
        )}
        <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" tone="muted" className="shrink text-left">
            <Text tone="accent">{group.name}</Text>
            {entry.at !== '' && (
              <>
                {' '}
                · <Ago when={entry.at} />
              </>
            )}
            {comments.length > 1 && ` · ${t('news.comments', { count: comments.length })}`}
          </Text>
          {comment?.questionState && <QuestionTag state={comment.questionState} />}
        </Box>
      </Box>
      {entry.unread && (
        <Box className="pt-1.5">
          <Dot size={10} label={t('wall:unread')} />
        </Box>
      )}
    </Touchable>
  );
});
