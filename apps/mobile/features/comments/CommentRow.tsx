import type { Comment, Group } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Box, Button, classes, Dot, IconButton, Tag, Text } from '@/components/ui';
import { useAccountState, useDelivery, selectLocal } from '@/data';
import { Ago, DeliveryLine } from '@/features/conversation';
import { PersonHint, usePersonIn } from '@/features/people';
import { CommentText } from './CommentText';
import { commentDrafts } from './drafts';
import { QuestionTag } from './QuestionTag';
import { QuoteCard } from './QuoteCard';
import { anyIsOpen, ownReports, selectReports } from './reports';
import { useCommentMenu } from './useCommentMenu';

interface Props {
  group: Group;
  comment: Comment;
  root: Comment | null;
  /** Marks the comment that a search or the list of questions led to. */
  marked: boolean;
  isNew: boolean;
  /** Absent where the user cannot comment. */
  onReply?: (comment: Comment) => void;
  /** Puts a refused comment back in the box. */
  onEdit: (comment: Comment) => Promise<void>;
}

export const CommentRow = memo(function CommentRow(props: Props): ReactNode {
  const { group, comment, root, marked, isNew, onReply, onEdit } = props;
  const { id, authorId, parentId, questionState, quote } = comment;
  const { t } = useTranslation(['comments', 'wall']);
  const { name, hint, label, taught } = usePersonIn(group)(authorId);
  const delivery = useDelivery(id);
  const openMenu = useCommentMenu(group);
  const replyBegun = useAccountState((state) => !!selectLocal(state, commentDrafts)[id]?.body);
  const report = useAccountState((state) => {
    if (anyIsOpen(selectReports(state).get(id))) return 'open';
    return selectLocal(state, ownReports)[id] && 'own';
  });
  const answers = questionState === 'open' && group.teaches;

  return (
    <Box
      role="article"
      aria-label={t('by', { name: label })}
      className={classes(
        '-mx-2 flex-row gap-2.5 rounded-xl px-2 pt-2.5',
        marked && 'bg-card',
        parentId && 'ml-9',
      )}
    >
      <Avatar name={name} size={parentId ? 28 : 34} />
      <Box className="flex-1 gap-1">
        <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5 pr-9">
          <Text variant="label" weight="semibold" className="shrink">
            {name}
          </Text>
          {authorId === group.teacherId || taught ? (
            <Tag label={t('teacher')} />
          ) : (
            <PersonHint hint={hint} />
          )}
          {!delivery && (
            <Text variant="caption" tone="muted">
              <Ago when={comment.createdAt} />
            </Text>
          )}
          {isNew && <Dot label={t('wall:unread')} />}
        </Box>
        {(questionState || comment.endorsed || report) && (
          <Box className="flex-row flex-wrap gap-1.5">
            {questionState && <QuestionTag state={questionState} />}
            {comment.endorsed && <Tag label={t('endorsed')} icon="ribbon" tone="success" />}
            {report && (
              <Tag
                label={t(`report.${report}`)}
                icon="flag"
                tone={report === 'open' ? 'danger' : 'muted'}
              />
            )}
          </Box>
        )}
        {quote && <QuoteCard quote={quote} source={{ commentId: id }} />}
        <CommentText id={id} body={comment.body} />
        {delivery ? (
          <DeliveryLine delivery={delivery} onEdit={() => onEdit(comment)} />
        ) : onReply && root ? (
          <Button
            compact
            variant="plain"
            tone={answers || replyBegun ? 'accent' : 'muted'}
            label={t(replyBegun ? 'resumeReply' : answers ? 'answer' : 'reply')}
            className="-mb-1.5 -ml-3.5 -mt-2 self-start"
            onPress={() => onReply(comment)}
          />
        ) : (
          <Box className="h-1.5" />
        )}
      </Box>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('optionsFor', { name: label })}
        className="absolute right-0 top-0"
        onPress={() => openMenu(label, comment, root)}
      />
    </Box>
  );
});
