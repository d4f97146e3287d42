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

interface FormDraft {
  /** Whether it holds every change to the form. */
  whole: boolean;
  /** To be called once the input is saved or discarded. */
  drop(): void;
}

/**
 * Keeps what is typed in a form under `key`, and fills it in when that form next opens, as after a
 * restart or the end of a sign-in.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  { subscribe, setValue, formState }: UseFormReturn<Input, unknown, Output>,
  key: string | undefined,
): FormDraft {
  const account = useSignedInAccount();
  const [whole, setWhole] = useState(true);

  // The default values are read afresh, as their identity changes at the first keystroke.
  const changesIn = useEffectEvent((values: FieldValues) => {
    const edit = Object.entries(editBetween<FieldValues>(formState.defaultValues ?? {}, values));
    // Not sets of ids, whose edit differs from their value: an old set would take back what was
    // added elsewhere since.
    const kept = edit.filter(([name, change]) => change === values[name]);
    return { kept, keepsAll: kept.length === edit.length };
  });

  useEffect(() => {
    if (!key || !account) return;
    const { kept } = changesIn(account.local.get(formDrafts, key) ?? {});
    for (const [name, value] of kept) {
      setValue(name as FieldPath<Input>, value as never, { shouldDirty: true });
    }
    if (kept.length > 0) toast.info(i18n.t('draftRestored'));
    else if (hasFormDraft(account, key)) saveDraft(account, key, []);

    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        // An event without a field's name comes from submitting, not from an edit.
        if (!name) return;
        const changes = changesIn(values);
        saveDraft(account, key, changes.kept);
        setWhole(changes.keepsAll);
      },
    });
  }, [key, account, subscribe, setValue]);

  return { whole, drop: () => void (key && account && saveDraft(account, key, [])) };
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
