import { maxLength, type Group, type MaterialDetails } from '@textbook/contract';
import { useRef, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box, CheckList, classes, FormField, FormTextField, Notice } from '@/components/ui';

interface Props {
  form: UseFormReturn<MaterialDetails>;
  groups: Group[];
  /** While the details are being sent, a change to them would be lost. */
  locked: boolean;
  /** The subject that the form began with, if that was only a suggestion. */
  initialSuggestion?: string;
  /** Stands in place of the title's field. */
  titleNote?: string;
}

export function DetailsFields({
  form,
  groups,
  locked,
  initialSuggestion = '',
  titleNote,
}: Props): ReactNode {
  const { t } = useTranslation('library');
  const { control } = form;
  const suggested = useRef(initialSuggestion);

  /** The subject follows the first group ticked, until the user types one of her own. */
  function suggestSubject(groupIds: string[]): void {
    if (!['', suggested.current].includes(form.getValues('subject'))) return;
    suggested.current = groups.find(({ id }) => id === groupIds[0])?.subject ?? '';
    form.setValue('subject', suggested.current, { shouldValidate: suggested.current !== '' });
  }

  return (
    <Box className={classes('gap-4', locked && 'opacity-50')}>
      <Notice tone="muted" message={titleNote} />
      {!titleNote && (
        <FormTextField
          readOnly={locked}
          control={control}
          name="title"
          label={t('material.title')}
          limit={maxLength.materialTitle}
        />
      )}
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
    </Box>
  );
}
