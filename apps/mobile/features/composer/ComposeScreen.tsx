import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/modals';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { FormField, Screen, toast } from '@/components/ui';
import { useAccount, useOwnRecordsAreWhole } from '@/data';
import { Unfetched } from '@/features/errors';
import { QuoteCard } from '@/features/comments';
import { useTaughtGroups } from '@/features/groups';
import { newId } from '@/platform/ids';
import { blankDraft, isBlank, postDrafts, type PostDraft } from './drafts';
import { GroupsField } from './GroupsField';
import { PostEditor, usePostForm } from './PostEditor';
import type { PostContent } from './postForm';
import { copiesOf, publish, warnIfPosted } from './publish';

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactNode {
  const { t } = useTranslation('wall');
  // A link can open this before the device knows the teacher's groups.
  if (useOwnRecordsAreWhole()) return <Composer draftKey={route.params.from} />;
  return (
    <Screen title={t('compose.title')}>
      <Unfetched />
    </Screen>
  );
}

function Composer({ draftKey: key }: { draftKey: string }): ReactNode {
  const { t } = useTranslation('wall');
  const account = useAccount();
  const { local } = account;
  const goBack = useGoBack();
  const groups = useTaughtGroups();

  const saved = { ...blankDraft([key]), ...local.get(postDrafts, key) };
  const form = usePostForm(
    { ...saved, groupIds: saved.groupIds.filter((id) => groups.some((group) => group.id === id)) },
    (values) =>
      local.set(
        postDrafts,
        key,
        isBlank(values) ? undefined : { ...values, id: local.get(postDrafts, key)?.id },
      ),
  );
  const { isSubmitting } = form.formState;
  const [groupIds, schedule, quote] = useWatch({
    control: form.control,
    name: ['groupIds', 'schedule', 'quote'],
  });

  async function send(content: PostContent): Promise<void> {
    const triedId = local.get(postDrafts, key)?.id;
    let id = triedId ?? newId();
    const firstId = id;
    for (let left = content.groupIds; left.length > 0; id = newId()) {
      const draft: PostDraft = { ...form.getValues(), id, groupIds: left };
      await local.set(postDrafts, key, draft);
      if (left !== content.groupIds) form.setValue('groupIds', left);
      left = await publish(account, id, { ...content, groupIds: left }, { again: id === triedId });
    }
    await local.set(postDrafts, key, undefined);
    if (content.scheduledFor && warnIfPosted(account, copiesOf(account, { batchId: firstId })))
      return;
    const count = content.groupIds.length;
    toast.success(content.scheduledFor ? t('schedule.done') : t('compose.sent', { count }));
  }

  async function discard(): Promise<void> {
    // Going back is refused then, with the reason.
    if (isSubmitting) return goBack();
    if (local.get(postDrafts, key) && !(await confirmDiscard())) return;
    await local.set(postDrafts, key, undefined);
    goBack();
  }

  const count = groupIds.length;
  const postLabel = count > 1 ? t('compose.sendToSeveral', { count }) : t('compose.send');
  return (
    <PostEditor
      form={form}
      title={t('compose.title')}
      actions={[{ icon: 'trash-outline', label: t('compose.discard'), onPress: discard }]}
      submitLabel={schedule ? t('schedule.send') : postLabel}
      request={{ send, onDone: goBack }}
      subject={(groups.find(({ id }) => groupIds.includes(id)) ?? groups[0])?.subject ?? ''}
      canSchedule
      quote={quote && <QuoteCard quote={quote} onRemove={() => form.setValue('quote', null)} />}
    >
      <FormField control={form.control} name="groupIds">
        {(field) => <GroupsField groups={groups} {...field} />}
      </FormField>
    </PostEditor>
  );
}
