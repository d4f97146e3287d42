import type { Post, PostScope } from '@textbook/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { EmptyState, Notice, Screen, Segmented } from '@/components/ui';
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
import { copiesOf, editableIn, warnIfPosted, type EditablePost } from './publish';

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
  const current = useRecord('posts', id) ?? post;
  const waiting = current.scheduledFor !== null;
  const schedule = waiting && scheduledFor ? scheduleAt(new Date(scheduledFor)) : null;
  const original = { body, materialIds, quote, schedule, groupIds: [groupId] };
  const draft = useLocal(postEdits, id);
  const [scope, setScope] = useState<PostScope>(count > 1 ? (draft?.scope ?? 'group') : 'group');
  const dropDraft = (): Promise<void> => account.local.set(postEdits, id, undefined);
  const saveDraft = (values: PostValues, chosen = scope): Promise<void> =>
    editable(values) === editable(original)
      ? dropDraft()
      : account.local.set(postEdits, id, { ...values, opened: post, scope: chosen });
  const form = usePostForm(draft ?? original, saveDraft);
  const attached = useWatch({ control: form.control, name: 'materialIds' });

  const { isSubmitting } = form.formState;
  const cameDue = scheduledFor !== null && !waiting && !isSubmitting;
  useEffect(() => {
    if (cameDue) form.setValue('schedule', null);
  }, [cameDue, form]);
  const takesBack = !waiting && materialIds.some((materialId) => !attached.includes(materialId));

  function chooseScope(chosen: PostScope): void {
    if (isSubmitting) return;
    setScope(chosen);
    void attempt(saveDraft(form.getValues(), chosen));
  }

  async function save(content: PostContent): Promise<void> {
    // Copies may have been edited one by one, and "all" makes each what the form shows.
    const copies = scope === 'all' ? others : [];
    const call = { params: { id }, query: { scope } };
    await patch(call, editableIn(current, content), ...copies.map(asInForm));
    await dropDraft();
    if (content.scheduledFor) warnIfPosted(account, [post, ...copies]);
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
        onDiscard: () => attempt(dropDraft()),
      }}
      subject={group?.subject ?? ''}
      canSchedule={schedule !== null}
      quote={quote && <QuoteCard quote={quote} source={{ postId: id }} />}
    >
      <Notice tone="caution" message={cameDue ? t('schedule.cameDue') : undefined} />
      {count > 1 && (
        <Segmented
          label={t('scope.label')}
          options={[
            { value: 'group', label: t('scope.group') },
            { value: 'all', label: t('scope.all', { count }) },
          ]}
          value={scope}
          onChange={chooseScope}
        />
      )}
      <Notice message={takesBack ? t('attachments.takenBack') : undefined} />
    </PostEditor>
  );
}
