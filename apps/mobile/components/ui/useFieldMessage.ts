import { readProblem } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { useFormats } from './useFormats';

/** A field's error in the user's language. Text that is not one of the contract's problems is shown as it is. */
export function useFieldMessage(message: string | undefined): string | undefined {
  const { t } = useTranslation('errors');
  const formats = useFormats();
  const problem = message && readProblem(message);
  if (!problem) return message;
  return t(`field.${problem.key}`, { limit: formats.number(problem.limit ?? 0) });
}
