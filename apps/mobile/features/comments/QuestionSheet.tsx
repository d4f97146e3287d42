import { StackActions, useNavigation } from '@react-navigation/native';
import type { Comment, Group } from '@textbook/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets';
import { Avatar, Box, Button, Tag, Text } from '@/components/ui';
import { useAccount, useRecordsByKey } from '@/data';
import { Ago } from '@/features/conversation';
import { usePersonIn } from '@/features/people';
import { CommentText } from './CommentText';
import { markCommentsRead } from './discussions';
import type { Question } from './questions';
import { QuestionTag } from './QuestionTag';
import { oneLine } from './threadRows';

/** Questions with their answers, over the screen that the user is on. */
export function QuestionSheet(props: { questions: Question[]; onClose: () => void }): ReactNode {
  const { questions, onClose } = props;
  const { t } = useTranslation('comments');
  const account = useAccount();
  const navigation = useNavigation();
  const groups = useRecordsByKey('groups');

  useEffect(() => {
    const shown = questions.flatMap(({ question, answer }) => [question, answer ?? question]);
    // If that cannot be saved, they stay unread.
    markCommentsRead(account, shown).catch(() => undefined);
  }, [account, questions]);

  function open({ id: commentId, postId }: Comment): void {
    onClose();
    // Pushed, so that Back returns to the book or to the question being written.
    navigation.dispatch(StackActions.push('Post', { postId, commentId }));
  }

  return (
    <Sheet title={t('asked.title', { count: questions.length })} onClose={onClose}>
      {questions.map(({ question, answer, replies }) => {
        const group = groups[question.groupId];
        if (!group) return null;
        return (
          <Box key={question.id} role="article" className="gap-2.5">
            {!!question.quote?.text && (
              <Text variant="quote" tone="muted" numberOfLines={3}>
                {`“${oneLine(question.quote.text)}”`}
              </Text>
            )}
            <Said group={group} comment={question} />
            {answer && (
              <Box className="rounded-xl bg-field p-3">
                <Said group={group} comment={answer} />
              </Box>
            )}
            <Button
              compact
              variant="plain"
              label={[
                t('asked.show', { group: group.name }),
                replies.length > 0 && t('replies', { count: replies.length }),
              ]
                .filter(Boolean)
                .join(' · ')}
              className="-ml-3.5 self-start"
              onPress={() => open(question)}
            />
          </Box>
        );
      })}
    </Sheet>
  );
}

function Said({ group, comment }: { group: Group; comment: Comment }): ReactNode {
  const { t } = useTranslation('comments');
  const { name, label, taught } = usePersonIn(group)(comment.authorId);
  return (
    <Box className="gap-1.5">
      <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Avatar name={name} size={24} />
        <Text variant="label" weight="semibold" className="shrink">
          {label}
        </Text>
        <Text variant="caption" tone="muted">
          <Ago when={comment.createdAt} />
        </Text>
        {(taught ?? comment.authorId === group.teacherId) && <Tag label={t('teacher')} />}
        {comment.endorsed && <Tag label={t('endorsed')} icon="ribbon" tone="success" />}
        {comment.questionState && <QuestionTag state={comment.questionState} />}
      </Box>
      <CommentText id={comment.id} body={comment.body} />
    </Box>
  );
}
