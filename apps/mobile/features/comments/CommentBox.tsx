import { maxLength, type Group, type Post } from '@textbook/contract';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Box, Chip, Icon, IconButton, Notice, Text } from '@/components/ui';
import { useAccount, useLocal, useRecord } from '@/data';
import { MessageBox } from '@/features/conversation';
import { attempt } from '@/features/errors';
import { usePersonIn } from '@/features/people';
import { newId } from '@/platform/ids';
import { commentDrafts, emptyDraft, useReplyTarget, writeAt, type CommentDraft } from './drafts';
import { StrandedDraft } from './StrandedDraft';
import { QuoteCard } from './QuoteCard';
import { commentBarrier } from './rules';
import { sendComment } from './sendComment';
import { SimilarQuestions } from './SimilarQuestions';

interface Props {
  group: Group;
  post: Post;
  /** The comment whose Reply was tapped, which may itself be a reply. */
  tappedId?: string;
  /** A refused comment is back in the box, which then shows even on a post that takes none. */
  editing: boolean;
  onSent: (commentId: string) => void;
  ref: Ref<TextInput>;
}

/** Where a comment, question or reply is written. Every keystroke is saved on the device. */
export function CommentBox({ group, post, tappedId, editing, onSent, ref }: Props): ReactNode {
  const { t } = useTranslation(['comments', 'errors']);
  const account = useAccount();
  const { teaches } = group;
  const personOf = usePersonIn(group);
  const parentId = useReplyTarget(post.id);
  const parent = useRecord('comments', parentId ?? '', post.id);
  const tapped = useRecord('comments', tappedId ?? '', post.id);
  const addressed = tapped?.parentId === parentId ? tapped : parent;
  const draft = useLocal(commentDrafts, parentId ?? post.id) ?? emptyDraft;
  const barrier = commentBarrier(group, post);

  const change = (part: Partial<CommentDraft>): void =>
    void attempt(account.local.set(commentDrafts, parentId ?? post.id, { ...draft, ...part }));

  function send(body: string): void {
    const id = newId();
    void attempt(sendComment(account, { ...draft, body, id, post, parentId }));
    onSent(id);
  }

  const closed = (
    <Notice tone="muted" icon="lock-closed" message={barrier && t(`errors:api.${barrier}`)} />
  );
  if (barrier && !editing) {
    return (
      <>
        {closed}
        <StrandedDraft postId={post.id} />
      </>
    );
  }

  const replyKind = teaches && parent?.questionState === 'open' ? 'answer' : 'reply';
  // Many ask without choosing Question.
  const asks = !teaches && !parentId && (draft.kind === 'question' || /[?¿？؟]/.test(draft.body));
  return (
    <>
      {closed}
      {asks && (draft.body !== '' || draft.quote) && (
        <SimilarQuestions groupId={group.id} typed={draft.body} quote={draft.quote} />
      )}
      {parentId && (
        <Box className="-my-2 flex-row items-center gap-2">
          <Icon name="return-down-forward" size={18} tone="accent" />
          <Text variant="label" numberOfLines={1} className="shrink">
            {addressed
              ? t('replyingTo', { name: personOf(addressed.authorId).label })
              : t('deleted')}
          </Text>
          <Text
            variant="label"
            tone="muted"
            weight="regular"
            numberOfLines={1}
            className="min-w-0 flex-1 text-left"
          >
            {addressed?.body}
          </Text>
          <IconButton
            variant="plain"
            icon="close"
            label={t('cancelReply')}
            onPress={() => attempt(writeAt(account, { postId: post.id, parentId: null }))}
          />
        </Box>
      )}
      {!parentId && !teaches && (
        <View
          role="radiogroup"
          aria-label={t('kindLabel')}
          className="-my-1 flex-row flex-wrap gap-x-2"
        >
          {(['comment', 'question'] as const).map((kind) => (
            <Chip
              key={kind}
              role="radio"
              icon={kind === 'comment' ? 'chatbubble-outline' : 'help-circle-outline'}
              label={t(`kind.${kind}`)}
              selected={draft.kind === kind}
              onPress={() => change({ kind })}
            />
          ))}
        </View>
      )}
      {draft.quote && (
        <QuoteCard quote={draft.quote} lines={2} onRemove={() => change({ quote: null })} />
      )}
      <MessageBox
        ref={ref}
        label={t(`write.${parentId ? replyKind : draft.kind}`)}
        value={draft.body}
        limit={maxLength.comment}
        onChange={(body) => change({ body })}
        onSend={send}
      />
    </>
  );
}
