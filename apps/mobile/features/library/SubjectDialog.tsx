import { maxLength, subjectDetails } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormField, FormTextField, Notice, useSchemaForm } from '@/components/ui';
import { useAccount } from '@/data';
import { useSubmit } from '@/features/errors';
import { ColorField } from './ColorField';
import { saveSubject } from './organise';
import { freeColor, subjectKey, type LibrarySubject } from './subjects';

interface Props {
  subjects: LibrarySubject[];
  /** Without one, the dialog adds a subject. */
  subject?: LibrarySubject;
  onClose: () => void;
}

export function SubjectDialog({ subjects, subject, onClose }: Props): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const account = useAccount();
  const form = useSchemaForm(subjectDetails, {
    name: subject?.name ?? '',
    color: subject?.color ?? freeColor(subjects),
  });
  const { control, formState } = form;

  const { submit: save, mayLeave } = useSubmit(form, {
    draft: `subject/${subject?.key ?? ''}`,
    unsaved: formState.isDirty,
    async send(look) {
      const key = subjectKey(look.name);
      const namesake = subjects.find((other) => other.key === key && key !== subject?.key);
      // Adding a teacher's subject makes it the user's own. Renaming onto one would merge the two.
      if (namesake && (subject || namesake.ids.length > 0))
        return form.setError('name', { message: t('subject.taken') });
      await saveSubject(account, look, subject);
      onClose();
    },
  });

  return (
    <Dialog
      icon="pricetag"
      title={t(subject ? 'subject.edit' : 'subject.add')}
      action={{ label: t('common:save'), busy: formState.isSubmitting, onPress: save }}
      mayClose={mayLeave}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('subject.name')}
        limit={maxLength.subject}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <FormField control={control} name="color">
        {(field) => <ColorField {...field} />}
      </FormField>
      <Notice tone="danger" message={formState.errors.root?.message} />
    </Dialog>
  );
}
