import { headlineOf, type Comment, type Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Box, classes, Dot, Text, Touchable } from '@/components/ui';
import { useAccountState, useRecord } from '@/data';
import { oneLine, QuestionTag, selectUnreadComments, type Question } from '@/features/comments';
import { Ago } from '@/features/conversation';
import { PersonHint, usePersonIn } from '@/features/people';

/** With `replies` it stands in one wall's list, and without in a teacher's list of what is open. */
interface Props extends Partial<Question> {
  group: Group;
  question: Comment;
  selected: boolean;
  onPress: () => void;
}

export function QuestionCard({ group, question, replies, answer, ...card }: Props): ReactNode {
  const { t } = useTranslation(['wall', 'comments']);
  const { id, postId, questionState, quote } = question;
  const personOf = usePersonIn(group);
  const { name, hint } = personOf(question.authorId);
  const post = useRecord('posts', postId, group.id);
  const unread = useAccountState((state) =>
    selectUnreadComments(state, postId).some((one) => (one.parentId ?? one.id) === id),
  );
  return (
    <Touchable
      className={classes(
        'gap-2.5 rounded-2xl border-2 bg-card p-3.5',
        card.selected ? 'border-accent-ink' : 'border-transparent',
      )}
      onPress={card.onPress}
    >
      <Box className="flex-row items-center gap-2.5">
        <Avatar name={name} size={34} />
        <Box className="flex-1">
          <Text variant="label" weight="semibold" className="text-left">
            {name}
          </Text>
          <PersonHint hint={hint} />
          <Text variant="caption" tone="muted" numberOfLines={1} className="text-left">
            <Ago when={card.activeAt ?? question.createdAt} /> ·{' '}
            <Text tone="accent">{replies && post ? headlineOf(post) : group.name}</Text>
          </Text>
        </Box>
        {unread && <Dot size={10} label={t('unread')} />}
      </Box>
      <Text numberOfLines={4} className="text-left">
        {oneLine(question.body)}
      </Text>
      {!!quote?.text && (
        <Text variant="quote" tone="muted" numberOfLines={1} className="text-left">
          {`“${oneLine(quote.text)}”`}
        </Text>
      )}
      {answer && (
        <Box className="gap-0.5 rounded-xl bg-field p-3">
          <Text variant="caption" weight="semibold" className="text-left">
            {personOf(answer.authorId).label}
          </Text>
          <Text variant="label" weight="regular" numberOfLines={3} className="text-left">
            {oneLine(answer.body)}
          </Text>
        </Box>
      )}
      {replies && questionState && (
        <Box className="flex-row flex-wrap items-center gap-2">
          <QuestionTag state={questionState} />
          {replies.length > 0 && (
            <Text variant="caption" tone="muted">
              {t('comments:replies', { count: replies.length })}
            </Text>
          )}
        </Box>
      )}
    </Touchable>
  );
}
