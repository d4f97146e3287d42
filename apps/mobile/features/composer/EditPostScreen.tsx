import type { Post, PostScope } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/modals';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { EmptyState, Screen, Segmented } from '@/components/ui';
import { selectRecord, useAccount, useLocal, useRecord } from '@/data';
import { QuoteCard } from '@/features/comments';
import { attempt } from '@/features/errors';
import { groupsWithCopies } from './copies';
import { postEdits } from './drafts';
import { PostEditor, usePostForm } from './PostEditor';
import { scheduleAt, type PostContent, type PostValues } from './postForm';
import { changesTo } from './publish';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation('wall');
  const { store } = useAccount();
  // Read once: if the post is deleted on another device, what was typed here stays on screen.
  const [post] = useState(() => selectRecord(store.getState(), 'posts', route.params.postId));
  if (post) return <EditPost post={post} />;
  return (
    <Screen title={t('post.edit')}>
      <EmptyState icon="newspaper-outline" title={t('post.gone')} />
    </Screen>
  );
}

const editable = ({ body, materialIds, schedule }: PostValues): string =>
  JSON.stringify([body, materialIds, schedule?.day, schedule?.time]);

function EditPost({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation(['wall', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const { id, groupId, body, materialIds, quote, scheduledFor } = post;
  const group = useRecord('groups', groupId);
  const [count] = useState(
    () => groupsWithCopies(account, post).filter(({ archived }) => !archived).length,
  );
  const [scope, setScope] = useState<PostScope>('group');
  const schedule = scheduledFor ? scheduleAt(new Date(scheduledFor)) : null;
  const original = { body, materialIds, quote, schedule, groupIds: [groupId] };
  const kept = useLocal(postEdits, id);
  const keep = (values?: PostValues): Promise<void> => account.local.set(postEdits, id, values);
  const form = usePostForm(kept ?? original, (values) =>
    keep(editable(values) === editable(original) ? undefined : values),
  );
  const releaseGuard = useDiscardGuard(kept !== undefined, () => attempt(keep(undefined)));

  async function save(content: PostContent): Promise<void> {
    // Copies may have been edited one by one, so "all" sends the text even if it is unchanged here.
    const changes = {
      ...changesTo(post, content),
      body: content.body,
      materialIds: content.materialIds,
    };
    await account.call('updatePost', { params: { id }, query: { scope }, body: changes });
    await keep(undefined);
    releaseGuard();
    goBack();
  }

  return (
    <PostEditor
      form={form}
      title={t('post.edit')}
      submitLabel={t('common:save')}
      onSubmit={save}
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
