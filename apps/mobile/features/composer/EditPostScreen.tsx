import type { Post, PostScope } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { EmptyState, Screen, Segmented } from '@/components/ui';
import {
  selectRecord,
  useAccount,
  useCurrentRecordsAreWhole,
  useLocal,
  usePatch,
  useRecord,
} from '@/data';
import { QuoteCard } from '@/features/comments';
import { AfterFirstFetch, attempt } from '@/features/errors';
import { postEdits } from './drafts';
import { PostEditor, usePostForm } from './PostEditor';
import { scheduleAt, type PostContent, type PostValues } from './postForm';
import { copiesOf, editableIn, type EditablePost } from './publish';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation('wall');
  const { store, local } = useAccount();
  const { postId } = route.params;
  // Read once: if the post is deleted on another device, what was typed here stays on screen.
  const [post, setPost] = useState<Post>();
  // Its copies may be in any group.
  const held = useCurrentRecordsAreWhole() && selectRecord(store.getState(), 'posts', postId);
  if (held && !post) setPost(local.get(postEdits, postId)?.opened ?? held);
  if (post) return <EditPost post={post} />;
  return (
    <Screen title={t('post.edit')}>
      <AfterFirstFetch>
        <EmptyState icon="newspaper-outline" title={t('post.gone')} />
      </AfterFirstFetch>
    </Screen>
  );
}

const editable = ({ body, materialIds, schedule }: PostValues): string =>
  JSON.stringify([body, materialIds, schedule?.day, schedule?.time]);

/** The pickers know no seconds, so a time that has some must not count as changed. */
const asInForm = ({ body, materialIds, scheduledFor }: Post): EditablePost => ({
  body,
  materialIds,
  scheduledFor: scheduledFor && `${scheduledFor.slice(0, 16)}:00.000Z`,
});

function EditPost({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation(['wall', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const { id, groupId, body, materialIds, quote, scheduledFor } = post;
  const group = useRecord('groups', groupId);
  const [others] = useState(() =>
    copiesOf(account, post).filter(
      (copy) =>
        copy.id !== id && !selectRecord(account.store.getState(), 'groups', copy.groupId)?.archived,
    ),
  );
  const count = others.length + 1;
  const patch = usePatch('updatePost', asInForm(post));
  const [scope, setScope] = useState<PostScope>('group');
  const schedule = scheduledFor ? scheduleAt(new Date(scheduledFor)) : null;
  const original = { body, materialIds, quote, schedule, groupIds: [groupId] };
  const draft = useLocal(postEdits, id);
  const saveDraft = (values?: PostValues): Promise<void> =>
    account.local.set(postEdits, id, values && { ...values, opened: post });
  const form = usePostForm(draft ?? original, (values) =>
    saveDraft(editable(values) === editable(original) ? undefined : values),
  );

  async function save(content: PostContent): Promise<void> {
    // Copies may have been edited one by one, and "all" makes each what the form shows.
    const copies = scope === 'all' ? others.map(asInForm) : [];
    await patch({ params: { id }, query: { scope } }, editableIn(post, content), ...copies);
    await saveDraft(undefined);
  }

  return (
    <PostEditor
      form={form}
      title={t('post.edit')}
      submitLabel={t('common:save')}
      request={{
        send: save,
        onDone: goBack,
        unsaved: draft !== undefined,
        onDiscard: () => attempt(saveDraft(undefined)),
      }}
      subject={group?.subject ?? ''}
      canSchedule={schedule !== null}
      quote={quote && <QuoteCard quote={quote} source={{ postId: id }} />}
    >
      {count > 1 && (
        <Segmented
          label={t('scope.label')}
          options={[
            { value: 'group', label: t('scope.group') },
            { value: 'all', label: t('scope.all', { count }) },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
    </PostEditor>
  );
}
