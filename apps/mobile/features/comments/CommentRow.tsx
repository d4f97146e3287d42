import type { Comment, Group } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, classes, IconButton, Tag, Text } from '@/components/ui';
import { useAccount, useAccountState, useDelivery, selectLocal } from '@/data';
import { Ago, DeliveryLine, LinkedText } from '@/features/conversation';
import { PersonHint, usePersonIn } from '@/features/people';
import { commentDrafts, reopenDraft } from './drafts';
import { QuoteCard } from './QuoteCard';
import { useCommentMenu } from './useCommentMenu';

const stateTags = {
  open: { icon: 'help-circle', tone: 'caution' },
  answered: { icon: 'checkmark-circle', tone: 'success' },
  closed: { icon: 'checkmark-done', tone: 'muted' },
} as const;

interface Props {
  group: Group;
  comment: Comment;
  root: Comment | null;
  /** Marks the comment that a search or the list of questions led to. */
  marked: boolean;
  /** Absent where the user cannot comment. */
  onReply?: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow(props: Props): ReactNode {
  const { group, comment, root, marked, onReply } = props;
  const { id, authorId, parentId, questionState, quote } = comment;
  const { t } = useTranslation('comments');
  const account = useAccount();
  const { name, hint, label, taught } = usePersonIn(group)(authorId);
  const delivery = useDelivery(id);
  const openMenu = useCommentMenu(group);
  const replyBegun = useAccountState((state) => !!selectLocal(state, commentDrafts)[id]?.body);
  const answers = questionState === 'open' && group.teaches;

  return (
    <View
      role="article"
      aria-label={t('by', { name: label })}
      className={classes(
        '-mx-2 flex-row gap-2.5 rounded-xl px-2 pt-2.5',
        marked && 'bg-card',
        parentId && 'ml-9',
      )}
    >
      <Avatar name={name} size={parentId ? 28 : 34} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5 pr-9">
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
        </View>
        {(questionState || comment.endorsed) && (
          <View className="flex-row">
            {questionState ? (
              <Tag label={t(`state.${questionState}`)} {...stateTags[questionState]} />
            ) : (
              <Tag label={t('endorsed')} icon="ribbon" tone="success" />
            )}
          </View>
        )}
        {quote && <QuoteCard quote={quote} source={{ commentId: id }} />}
        <LinkedText text={comment.body} />
        {delivery ? (
          <DeliveryLine
            delivery={delivery}
            onEdit={onReply && (() => reopenDraft(account, comment))}
          />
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
          <View className="h-1.5" />
        )}
      </View>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('optionsFor', { name: label })}
        className="absolute right-0 top-0"
        onPress={() => openMenu(label, comment, root)}
      />
    </View>
  );
});
