import { useNavigation, StackActions } from '@react-navigation/native';
import { fields, maxLength, routes, type Group } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import {
  Button,
  FormTextField,
  Notice,
  Screen,
  useFieldMessage,
  useSchemaForm,
} from '@/components/ui';
import { Select } from '@/components/ui/Select';
import { useAccount, usePatch, useRecords, useRecordsByKey } from '@/data';
import { useCreationId, useSubmit } from '@/features/errors';
import { dayOf } from '@/locales/formats';
import { CopyFields, type CopyChoices } from './CopyFields';
import { describeGroup, useGroups, useTaughtGroups } from './useGroups';
import { WithGroup } from './WithGroup';

const FIELDS = [
  { name: 'name', limit: maxLength.groupName },
  { name: 'subject', limit: maxLength.subject },
  { name: 'term', limit: maxLength.term },
] as const;

export function GroupFormScreen({ route: { params } }: ScreenProps<'GroupForm'>): ReactNode {
  const { groupId, from } = params ?? {};
  if (groupId)
    return <WithGroup groupId={groupId}>{(group) => <GroupForm group={group} />}</WithGroup>;
  if (from) return <WithGroup groupId={from}>{(old) => <GroupForm from={old} />}</WithGroup>;
  return <GroupForm />;
}

/** With `group` it edits that. Otherwise it creates one, empty or from an old one. */
function GroupForm({ group, from }: { group?: Group; from?: Group }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const account = useAccount();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const draft = `group/${group?.id ?? (from ? `from/${from.id}` : 'new')}`;
  const groups = useRecordsByKey('groups');
  const creationId = useCreationId(draft, (made) => made in groups);
  const id = group?.id ?? creationId;
  const [sibling] = useTaughtGroups();
  const { name = '', subject = '' } = group ?? from ?? {};
  const term = group?.term ?? (from ? '' : (sibling?.term ?? ''));
  const form = useSchemaForm(routes.createGroup.body, { name, subject, term });
  const patch = usePatch('updateGroup', group && form.getValues());
  const { control, setFocus, formState } = form;

  const taught = useGroups().filter(({ teaches }) => teaches);
  const materials = useRecords('materials');
  // Photos of a whiteboard seldom serve another class.
  const usualChoices = (oldId: string | undefined): CopyChoices => ({
    materialIds: materials.flatMap((one) =>
      oldId && one.groupIds.includes(oldId) && !one.photos ? one.id : [],
    ),
    gradebook: true,
    firstDate: dayOf(account.clock.now()),
  });
  const [fromId, setFromId] = useState(from?.id ?? null);
  const [choices, setChoices] = useState(() => usualChoices(from?.id));
  const wrongDate =
    fromId && choices.gradebook ? fields.date.safeParse(choices.firstDate).error : undefined;
  const dateError = useFieldMessage(wrongDate?.issues[0]?.message);
  // Once an attempt has made the group, only its details can still be corrected.
  const mayCopy = !(id in groups) && taught.length > 0;

  function startFrom(oldId: string | null): void {
    const old = groups[oldId ?? ''];
    setFromId(oldId);
    setChoices(usualChoices(old?.id));
    for (const field of ['name', 'subject', 'term'] as const) {
      if (!old || form.getFieldState(field).isDirty) continue;
      form.setValue(field, field === 'term' ? '' : old[field]);
    }
  }

  const { submit } = useSubmit(form, {
    draft,
    unsaved: formState.isDirty,
    async send(details) {
      const body = { ...details, id };
      const firstDate = choices.gradebook ? choices.firstDate : undefined;
      const create = (): Promise<Group> =>
        fromId
          ? account.call('copyGroup', {
              params: { id: fromId },
              body: { ...body, ...choices, firstDate },
            })
          : account.call('createGroup', { body });
      // A retry is answered with the first attempt's group, and the form may have changed since.
      await patch({ params: { id } }, details, ...(group ? [] : [await create()]));
    },
    onDone() {
      if (group) goBack();
      else navigation.dispatch(StackActions.replace('Wall', { groupId: id }));
    },
  });
  const save = (): unknown => wrongDate ?? submit();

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
            autoFocus={name === (from ? 'term' : 'name')}
            enterKeyHint={next ? 'next' : 'done'}
            onSubmitEditing={next ? () => setFocus(next.name) : fromId ? undefined : save}
          />
        );
      })}
      {mayCopy && (
        <Select
          label={t('copy.from')}
          hint={fromId ? t('copy.fromHint') : undefined}
          options={[
            { value: null, label: t('copy.nothing') },
            ...taught.map((old) => ({
              value: old.id,
              label: old.name,
              detail: describeGroup(old),
            })),
          ]}
          value={fromId}
          onChange={startFrom}
        />
      )}
      {mayCopy && fromId && (
        <CopyFields fromId={fromId} value={choices} onChange={setChoices} error={dateError} />
      )}
      <Notice tone="danger" message={formState.errors.root?.message} />
      <Button
        label={t(group ? 'common:save' : 'form.create')}
        busy={formState.isSubmitting}
        onPress={save}
      />
    </Screen>
  );
}
