import { maxLength, type Group, type MaterialDetails } from '@textbook/contract';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckList, classes, FormField, FormTextField, Notice } from '@/components/ui';

interface Props {
  form: UseFormReturn<MaterialDetails>;
  groups: Group[];
  /** While the details are being sent, a change to them would be lost. */
  locked: boolean;
}

export function DetailsFields({ form, groups, locked }: Props): ReactNode {
  const { t } = useTranslation('library');
  const { control } = form;

  function suggestSubject(groupIds: string[]): void {
    const first = groups.find(({ id }) => id === groupIds[0]);
    if (!first || form.getValues('subject') !== '') return;
    form.setValue('subject', first.subject, { shouldValidate: true });
  }

  return (
    <View className={classes('gap-4', locked && 'opacity-50')}>
      <FormTextField
        readOnly={locked}
        control={control}
        name="title"
        label={t('material.title')}
        limit={maxLength.materialTitle}
      />
      <FormTextField
        readOnly={locked}
        control={control}
        name="subject"
        label={t('material.subject')}
        limit={maxLength.subject}
      />
      {groups.length === 0 ? (
        <Notice message={t('material.noGroups')} />
      ) : (
        <FormField control={control} name="groupIds">
          {(field) => (
            <CheckList
              {...field}
              label={t('material.groups')}
              hint={t(field.value.length > 0 ? 'material.groupsHint' : 'material.privateHint')}
              options={groups.map(({ id, name, term }) => ({
                value: id,
                label: name,
                detail: term,
              }))}
              onChange={(groupIds) => {
                if (locked) return;
                field.onChange(groupIds);
                suggestSubject(groupIds);
              }}
            />
          )}
        </FormField>
      )}
    </View>
  );
}
