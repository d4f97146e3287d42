import { useNavigation, StackActions } from '@react-navigation/native';
import { maxLength, routes, type Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Button, FormTextField, Notice, Screen, useSchemaForm } from '@/components/ui';
import { useAccount, usePatch, useRecordsByKey } from '@/data';
import { useCreationId, useSubmit } from '@/features/errors';
import { useTaughtGroups } from './useGroups';
import { WithGroup } from './WithGroup';

const FIELDS = [
  { name: 'name', limit: maxLength.groupName },
  { name: 'subject', limit: maxLength.subject },
  { name: 'term', limit: maxLength.term },
] as const;

export function GroupFormScreen({ route: { params } }: ScreenProps<'GroupForm'>): ReactNode {
  if (!params?.groupId) return <GroupForm />;
  return <WithGroup groupId={params.groupId}>{(group) => <GroupForm group={group} />}</WithGroup>;
}

function GroupForm({ group }: { group?: Group }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const account = useAccount();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const draft = `group/${group?.id ?? 'new'}`;
  const groups = useRecordsByKey('groups');
  const creationId = useCreationId(draft, (made) => made in groups);
  const id = group?.id ?? creationId;
  const [sibling] = useTaughtGroups();
  const { name = '', subject = '', term = sibling?.term ?? '' } = group ?? {};
  const form = useSchemaForm(routes.createGroup.body, { name, subject, term });
  const patch = usePatch('updateGroup', group && form.getValues());
  const { control, setFocus, formState } = form;

  const { submit: save } = useSubmit(form, {
    draft,
    unsaved: formState.isDirty,
    async send(body) {
      // A retry is answered with the first attempt's group, and the form may have changed since.
      const created = group ? [] : [await account.call('createGroup', { body: { ...body, id } })];
      await patch({ params: { id } }, body, ...created);
    },
    onDone() {
      if (group) goBack();
      else navigation.dispatch(StackActions.replace('Wall', { groupId: id }));
    },
  });

  return (
    <Screen title={t(group ? 'form.edit' : 'form.create')} width="form">
      {FIELDS.map(({ name, limit }, index) => {
        const next = FIELDS[index + 1];
        return (
          <FormTextField
            key={name}
            {...{ control, name, limit }}
            label={t(`form.${name}`)}
            placeholder={t(`form.${name}Example`)}
            autoFocus={index === 0}
            enterKeyHint={next ? 'next' : 'done'}
            onSubmitEditing={next ? () => setFocus(next.name) : save}
          />
        );
      })}
      <Notice tone="danger" message={formState.errors.root?.message} />
      <Button
        label={t(group ? 'common:save' : 'form.create')}
        busy={formState.isSubmitting}
        onPress={save}
      />
    </Screen>
  );
}
