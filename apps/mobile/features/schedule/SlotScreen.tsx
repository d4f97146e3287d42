import { maxLength, slotDetails } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import {
  Button,
  FormField,
  FormTextField,
  Pair,
  Screen,
  TimeField,
  Notice,
  useFormats,
  useSchemaForm,
} from '@/components/ui';
import { Select } from '@/components/ui/Select';
import { useAccount, useRecords } from '@/data';
import { useSubmit } from '@/features/errors';
import { useGroups } from '@/features/groups';
import { newId } from '@/platform/ids';
import { OverlapWarning } from './OverlapWarning';
import { suggestPeriod, WEEKDAYS } from './week';

export function SlotScreen({ route }: ScreenProps<'Slot'>): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const formats = useFormats();
  const account = useAccount();
  const goBack = useGoBack();
  const slots = useRecords('slots');
  const groups = useGroups();
  // Held from the start, so that a change from another device cannot take the form away.
  const [edited] = useState(() => slots.find(({ id }) => id === route.params?.slotId));
  const [id] = useState(() => edited?.id ?? newId());

  const form = useSchemaForm(
    slotDetails,
    edited ?? { ...suggestPeriod(slots), subject: '', room: '', groupId: null },
  );
  const { control, formState } = form;
  const endsAtMidnight = useWatch({ control, name: 'end' }) === '00:00';

  const { submit: save } = useSubmit(form, {
    draft: `slot/${edited?.id ?? 'new'}`,
    unsaved: formState.isDirty,
    send: (details) =>
      edited ? account.update('slots', edited, details) : account.save('slots', { ...details, id }),
    onDone: goBack,
  });

  const groupOptions = [
    { value: null, label: t('fields.noGroup') },
    ...groups
      .filter((group) => !group.archived || group.id === edited?.groupId)
      .map((group) => ({ value: group.id, label: group.name, detail: group.term })),
  ];

  return (
    <Screen
      title={t(edited ? 'edit' : 'add')}
      width="form"
      footer={<Button label={t('common:save')} busy={formState.isSubmitting} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="subject"
        label={t('fields.subject')}
        limit={maxLength.subject}
      />
      <FormField control={control} name="weekday">
        {(field) => (
          <Select
            label={t('fields.weekday')}
            options={WEEKDAYS.map((value) => ({ value, label: formats.weekday(value) }))}
            {...field}
          />
        )}
      </FormField>
      <Pair>
        {(['start', 'end'] as const).map((name) => (
          <FormField key={name} control={control} name={name}>
            {({ onChange, ...field }) => (
              <TimeField
                label={t(`fields.${name}`)}
                {...field}
                onChange={(time) => {
                  onChange(time);
                  // Moving the start can also mend "End must be after start".
                  if (formState.isSubmitted) void form.trigger('end');
                }}
              />
            )}
          </FormField>
        ))}
      </Pair>
      {endsAtMidnight && <Notice message={t('midnight', { time: formats.clock('23:59') })} />}
      <OverlapWarning control={control} others={slots.filter((slot) => slot.id !== id)} />
      <FormTextField
        control={control}
        name="room"
        label={t('fields.room')}
        placeholder={t('fields.optional')}
        limit={maxLength.room}
        onSubmitEditing={() => void save()}
      />
      <FormField control={control} name="groupId">
        {(field) => (
          <Select
            label={t('fields.group')}
            options={groupOptions}
            placeholder={t('fields.noGroup')}
            {...field}
          />
        )}
      </FormField>
      <Notice tone="danger" message={formState.errors.root?.message} />
    </Screen>
  );
}
