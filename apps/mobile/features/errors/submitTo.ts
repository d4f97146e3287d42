import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, type FailureCode } from '@/data';
import { describeError } from './describeError';

/**
 * A form's submit handler. A refusal that `fields` names appears under that field, and any other
 * failure in `formState.errors.root`. What was typed stays.
 */
export function submitTo<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  action: (values: Output) => Promise<unknown>,
  fields: Partial<Record<FailureCode, FieldPath<Input>>> = {},
): () => Promise<void> {
  const submit = form.handleSubmit(async (values) => {
    try {
      await action(values);
    } catch (error) {
      const field = error instanceof ApiError ? fields[error.code] : undefined;
      form.setError(field ?? 'root', { message: describeError(error) }, { shouldFocus: true });
    }
  });
  // Read now, so that the form renders again when it changes. Enter can be pressed twice.
  const { isSubmitting } = form.formState;
  return async () => (isSubmitting ? undefined : void (await submit()));
}
