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
import {
  dueDatesOf,
  localTimeOf,
  type Due,
  type DueDates,
  type PostContent,
  type PostValues,
} from './postForm';
import { copiesOf, editableIn, warnIfPosted, type EditablePost } from './publish';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation('wall');
  const { store, local } = useAccount();
  const { postId } = route.params;
  // Read once: if the post is deleted on another device, what was typed here stays on screen.
  const [post, setPost] = useState<Post>();
  // Its copies may be in any group.
  const held = useCurrentRecordsAreWhole() && selectRecord(store.getState(), 'posts', postId);
  if (held && !post) setPost({ ...held, ...local.get(postEdits, postId)?.opened });
  if (post) return <EditPost post={post} />;
  return (
    <Screen title={t('post.edit')}>
      <AfterFirstFetch>
        <EmptyState icon="newspaper-outline" title={t('post.gone')} />
      </AfterFirstFetch>
    </Screen>
  );
}

const editable = ({ title, body, materialIds, schedule, due, maxScore }: PostValues): string =>
  JSON.stringify([title, body, materialIds, schedule?.day, schedule?.time, due, maxScore]);

/** Copies that are due at other times keep them, also in an edit for all groups. */
function dueOf({ dueAt }: Post, others: Post[]): Due | null {
  if (dueAt === null) return null;
  const differing = others.flatMap((copy) =>
    copy.dueAt && copy.dueAt !== dueAt ? [[copy.groupId, localTimeOf(new Date(copy.dueAt))]] : [],
  );
  const byGroup = differing.length > 0 ? (Object.fromEntries(differing) as Due['byGroup']) : null;
  return { common: localTimeOf(new Date(dueAt)), byGroup };
}

/** The pickers know no seconds, so a time that has some must not count as changed. */
const asInForm = (
  { title, body, materialIds, scheduledFor }: Post,
  dueAtByGroup: DueDates,
): EditablePost => ({
  title,
  body,
  materialIds,
  dueAtByGroup,
  maxScore: null,
  scheduledFor: scheduledFor && `${scheduledFor.slice(0, 16)}:00.000Z`,
});

function EditPost({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation(['wall', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const { id, groupId, title, body, materialIds, quote, scheduledFor } = post;
  const group = useRecord('groups', groupId);
  const [others] = useState(() =>
    copiesOf(account, post).filter(
      (copy) =>
        copy.id !== id && !selectRecord(account.store.getState(), 'groups', copy.groupId)?.archived,
    ),
  );
  const count = others.length + 1;
  const dueDates = dueDatesOf([post, ...others]);
  const patch = usePatch('updatePost', asInForm(post, dueDates));
  const current = useRecord('posts', id) ?? post;
  const waiting = current.scheduledFor !== null;
  const schedule = waiting && scheduledFor ? localTimeOf(new Date(scheduledFor)) : null;
  const original = {
    title,
    body,
    materialIds,
    quote,
    schedule,
    due: dueOf(post, others),
    maxScore: null,
    groupIds: [groupId],
  };
  const groupsIn = (chosen: PostScope): string[] =>
    chosen === 'all' ? Object.keys(dueDates) : [groupId];
  const inGradebook = useRecord('assessments', current.assessmentId ?? '', groupId) !== undefined;
  const draft = useLocal(postEdits, id);
  const [scope, setScope] = useState<PostScope>(count > 1 ? (draft?.scope ?? 'group') : 'group');
  const dropDraft = (): Promise<void> => account.local.set(postEdits, id, undefined);
  const saveDraft = (values: PostValues, chosen = scope): Promise<void> =>
    editable(values) === editable(original)
      ? dropDraft()
      : account.local.set(postEdits, id, { ...values, opened: post, scope: chosen });
  const form = usePostForm(
    { ...original, ...draft, groupIds: groupsIn(scope) },
    saveDraft,
    dueDates,
  );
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
    form.setValue('groupIds', groupsIn(chosen));
    void attempt(saveDraft(form.getValues(), chosen));
  }

  async function save(content: PostContent): Promise<void> {
    // Copies may have been edited one by one, and "all" makes each what the form shows.
    const copies = scope === 'all' ? others : [];
    const call = { params: { id }, query: { scope } };
    const versions = copies.map((copy) => asInForm(copy, dueDates));
    // The gradebook takes its day from the due date as this device writes it, so that is sent too.
    if (content.maxScore !== null) versions.push(asInForm(post, {}));
    const dueAtByGroup = { ...dueDates, ...content.dueAtByGroup };
    await patch(call, editableIn(current, { ...content, dueAtByGroup }), ...versions);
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
        drafted: true,
        onDiscard: () => attempt(dropDraft()),
      }}
      subject={group?.subject ?? ''}
      canSchedule={schedule !== null}
      inGradebook={inGradebook}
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
