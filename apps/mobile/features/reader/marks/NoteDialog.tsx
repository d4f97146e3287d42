import { printedNumber, type BookLayout } from '@textbook/book-text';
import { maxLength, noteDetails, quoteOf } from '@textbook/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormTextField, Text, useSchemaForm } from '@/components/ui';
import { defineLocal, useAccount } from '@/data';
import { hasFormDraft, useFormDraft, useRequest } from '@/features/errors';
import type { Annotations, Draft } from './useAnnotations';

/** By book: the mark, selection or page that its note dialog is open on. */
const openNotes = defineLocal<Draft>('openNotes');

const draftKey = (materialId: string): string => `note/${materialId}`;

/** What the note dialog is open on. A note that was cut short opens again with its book. */
export function useOpenNote(materialId: string): [Draft | null, (note: Draft | null) => void] {
  const account = useAccount();
  const { local } = account;
  const [note, setNote] = useState(
    () => (hasFormDraft(account, draftKey(materialId)) && local.get(openNotes, materialId)) || null,
  );
  const open = useCallback(
    (next: Draft | null) => {
      setNote(next);
      // On a full disk the dialog still opens.
      local.set(openNotes, materialId, next ?? undefined).catch(() => undefined);
    },
    [local, materialId],
  );
  return [note, open];
}

interface Props {
  materialId: string;
  layout: BookLayout;
  draft: Draft;
  annotations: Annotations;
  onClose: () => void;
}

/** Writes or edits the note of a mark, a selection or a whole page. */
export function NoteDialog({ materialId, layout, draft, annotations, onClose }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const form = useSchemaForm(noteDetails, {
    text: draft.text ?? '',
  });
  const { control, handleSubmit, formState } = form;
  const { drop: dropDraft } = useFormDraft(form, draftKey(materialId));
  const { isDirty, isSubmitting } = formState;
  const { run, mayLeave } = useRequest({ unsaved: isDirty, onDiscard: dropDraft });

  function close(): void {
    dropDraft();
    onClose();
  }

  /** Emptied, a mark loses its note, and a note that is nothing more goes altogether. */
  async function write(text: string): Promise<boolean> {
    if (text === (draft.text ?? '')) return true;
    if (text || draft.kind !== 'note') return annotations.save(draft, { text: text || null });
    return annotations.remove(...annotations.all.filter(({ id }) => id === draft.id));
  }

  const submit = handleSubmit(({ text }) =>
    run(
      () => write(text),
      (saved) => saved && close(),
    ),
  );

  return (
    <Dialog
      title={t('marks.noteOnPage', { page: printedNumber(layout, draft.page) })}
      action={{ label: t('save', { ns: 'common' }), busy: isSubmitting, onPress: submit }}
      mayClose={mayLeave}
      onClose={close}
    >
      {quoteOf(draft) ? (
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
