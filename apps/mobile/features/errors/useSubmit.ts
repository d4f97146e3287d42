import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, type FailureCode } from '@/data';
import { describeError } from './describeError';
import { useFormDraft } from './useFormDraft';
import { useRequest, type RequestOptions } from './useRequest';

interface Options<Input extends FieldValues, Output, Result> extends Omit<
  RequestOptions,
  'stoppable'
> {
  /** Must be safe to repeat, with the same values or corrected ones, since a reply can be lost. */
  send(values: Output): Promise<Result>;
  /** Names the form, to keep its input until it is sent or discarded. Never for a password. */
  draft?: string;
  /** Where to leave the screen, or close the dialog. */
  onDone?(result: Result): void;
  /** The field that a refusal appears under. Any other failure is in `formState.errors.root`. */
  fields?: Partial<Record<FailureCode, FieldPath<Input>>>;
}

/** `useRequest` for a form. What was typed stays after a failure. */
export function useSubmit<Input extends FieldValues, Output, Result>(
  form: UseFormReturn<Input, unknown, Output>,
  { send, onDone, onDiscard, draft, fields = {}, ...options }: Options<Input, Output, Result>,
): { submit(): Promise<void>; mayLeave(): Promise<boolean> } {
  const { whole, drop: dropDraft } = useFormDraft(form, draft);
  const { phase, run, mayLeave } = useRequest({
    drafted: draft !== undefined && whole,
    ...options,
    onDiscard() {
      dropDraft();
      return onDiscard?.();
    },
  });

  async function sendDraft(values: Output): Promise<Result> {
    const result = await send(values);
    dropDraft();
    return result;
  }

  const submit = form.handleSubmit((values) =>
    run(() => sendDraft(values), onDone).catch((error: unknown) => {
      const field = error instanceof ApiError ? fields[error.code] : undefined;
      form.setError(field ?? 'root', { message: describeError(error) }, { shouldFocus: true });
    }),
  );
  // Enter can be pressed twice, and the second submission's end would pass for that of the first.
  return { submit: async () => (phase === 'idle' ? submit() : undefined), mayLeave };
}
