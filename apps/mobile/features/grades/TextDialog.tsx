import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '@/components/modals';
import { FormTextField, Notice, useSchemaForm, type TextField } from '@/components/ui';
import { useSubmit } from '@/features/errors';

interface Props extends Pick<
  ComponentProps<typeof Dialog>,
  'title' | 'message' | 'icon' | 'onClose'
> {
  field: Pick<
    ComponentProps<typeof TextField>,
    'label' | 'hint' | 'limit' | 'rows' | 'autoCapitalize'
  >;
  schema: z.ZodType<string, string>;
  initial: string;
  /** Names what is edited, for `useSubmit`. */
  draft: string;
  onSave: (text: string) => Promise<unknown>;
}

/** Edits one text. A failed save, or a slip of the thumb, does not lose it. */
export function TextDialog({
  field,
  schema,
  initial,
  draft,
  onSave,
  onClose,
  ...frame
}: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ text: schema }), { text: initial });
  const { isDirty, isSubmitting, submitCount, errors } = form.formState;
  const { submit, mayLeave } = useSubmit(form, {
    draft,
    unsaved: isDirty,
    async send({ text }) {
      // An untouched text is not saved, or it would undo a change made elsewhere meanwhile.
      if (text !== form.formState.defaultValues?.text || submitCount > 0) await onSave(text);
    },
    onDone: onClose,
  });
  return (
    <Dialog
      {...frame}
      mayClose={mayLeave}
      onClose={onClose}
      action={{ label: t('save'), onPress: submit, busy: isSubmitting }}
    >
      <FormTextField
        control={form.control}
        name="text"
        autoFocus
        onSubmitEditing={field.rows ? undefined : submit}
        {...field}
      />
      <Notice tone="danger" message={errors.root?.message} />
    </Dialog>
  );
}
