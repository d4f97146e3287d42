import { editBetween } from '@textbook/contract';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toast } from '@/components/ui';
import { defineLocal, useSignedInAccount, type Account } from '@/data';
import { i18n } from '@/locales';
import { newId } from '@/platform/ids';

/** By form. Only the fields that were changed, so that the others follow edits made elsewhere. */
const formDrafts = defineLocal<FieldValues>('formDrafts');

export const hasFormDraft = ({ local }: Account, key: string): boolean =>
  local.get(formDrafts, key) !== undefined;

function saveDraft({ local }: Account, key: string, fields: [string, unknown][]): void {
  const draft = fields.length > 0 ? Object.fromEntries(fields) : undefined;
  // On a full disk the text is still in its field.
  local.set(formDrafts, key, draft).catch(() => undefined);
}

/**
 * Keeps what is typed in a form under `key`, and fills it in when that form next opens, as after a
 * restart or the end of a sign-in. Gives the function to call once it is saved or discarded.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  { subscribe, setValue, formState }: UseFormReturn<Input, unknown, Output>,
  key: string | undefined,
): () => void {
  const account = useSignedInAccount();

  // The default values are read afresh, as their identity changes at the first keystroke.
  const changedIn = useEffectEvent((values: FieldValues): [string, unknown][] => {
    const edit: FieldValues = editBetween<FieldValues>(formState.defaultValues ?? {}, values);
    // Not sets of ids, whose edit differs from their value: an old set would take back what was
    // added elsewhere since.
    return Object.entries(values).filter(([name, value]) => name in edit && edit[name] === value);
  });

  useEffect(() => {
    if (!key || !account) return;
    const kept = changedIn(account.local.get(formDrafts, key) ?? {});
    for (const [name, value] of kept) {
      setValue(name as FieldPath<Input>, value as never, { shouldDirty: true });
    }
    if (kept.length > 0) toast.info(i18n.t('draftRestored'));
    else if (hasFormDraft(account, key)) saveDraft(account, key, []);

    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        // An event without a field's name comes from submitting, not from an edit.
        if (name) saveDraft(account, key, changedIn(values));
      },
    });
  }, [key, account, subscribe, setValue]);

  return () => void (key && account && saveDraft(account, key, []));
}

/** By form: the id under which its draft is, or was, sent. */
const draftIds = defineLocal<string>('formDraftIds');

/**
 * The id of what a form creates. It is the same for every attempt, also after a restart, so a retry
 * makes no duplicate. A draft whose record `exists` has gone through, and is dropped.
 */
export function useCreationId(key: string, exists?: (id: string) => boolean): string {
  const account = useSignedInAccount();
  const [id] = useState(() => {
    const earlier = account && hasFormDraft(account, key) && account.local.get(draftIds, key);
    return earlier && !exists?.(earlier) ? earlier : newId();
  });
  const claim = useEffectEvent(() => {
    if (!account) return;
    const earlier = account.local.get(draftIds, key);
    if (earlier && exists?.(earlier)) saveDraft(account, key, []);
    account.local.set(draftIds, key, id).catch(() => undefined);
  });
  // Before `useFormDraft` fills the form in.
  useLayoutEffect(() => claim(), []);
  return id;
}
