import { maxLength, noteDetails } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard, Dialog, useDiscardGuard } from '@/components/modals';
import { FormTextField, Text, useSchemaForm } from '@/components/ui';
import type { Annotations, Draft } from './useAnnotations';

interface Props {
  draft: Draft;
  annotations: Annotations;
  onClose: () => void;
}

/** Writes or edits the note of a mark, a selection or a whole page. */
export function NoteDialog({ draft, annotations, onClose }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const { control, handleSubmit, formState } = useSchemaForm(noteDetails, {
    text: draft.text ?? '',
  });
  const { isDirty, isSubmitting } = formState;
  // A browser's Back button leaves the book, not just the dialog.
  useDiscardGuard(isDirty);

  /** Emptied, a mark loses its note, and a note that is nothing more goes altogether. */
  async function write(text: string): Promise<boolean> {
    if (text === (draft.text ?? '')) return true;
    if (text || draft.kind !== 'note') return annotations.save(draft, { text: text || null });
    return annotations.remove(...annotations.all.filter(({ id }) => id === draft.id));
  }

  const submit = handleSubmit(async ({ text }) => {
    if (await write(text)) onClose();
  });

  return (
    <Dialog
      title={t('marks.noteOnPage', { page: draft.page })}
      action={{ label: t('save', { ns: 'common' }), busy: isSubmitting, onPress: submit }}
      onClose={async () => {
        if (!isDirty || (await confirmDiscard())) onClose();
      }}
    >
      {draft.passage ? (
        <Text
          variant="quote"
          tone="muted"
          numberOfLines={3}
          className="border-l-2 border-accent pl-3"
        >
          {draft.passage}
        </Text>
      ) : null}
      <FormTextField
        control={control}
        name="text"
        label={t('marks.yourNote')}
        rows={4}
        limit={maxLength.note}
        autoFocus
      />
    </Dialog>
  );
}
