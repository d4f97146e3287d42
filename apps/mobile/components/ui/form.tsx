import { zodResolver } from '@hookform/resolvers/zod';
import { readProblem } from '@textbook/contract';
import { use, useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { TextField, type TextFieldProps } from './TextField';
import { useFormats } from './useFormats';
import { RevealContext } from './useReveal';

/** A form that is checked by one of the contract's schemas, and submits what the schema returns. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

/** A field's error in the user's language. Text that is not one of the contract's problems is shown as it is. */
export function useFieldMessage(message: string | undefined): string | undefined {
  const { t } = useTranslation('errors');
  const formats = useFormats();
  const problem = message && readProblem(message);
  if (!problem) return message;
  return t(`field.${problem.key}`, { limit: formats.number(problem.limit ?? 0) });
}

interface Binding<Input extends FieldValues, Name, Output> {
  control: Control<Input, unknown, Output>;
  name: Name;
}

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** A change made during a slow send would be shown, and not saved. `readOnly` would close the keyboard. */
function unlessSending<Value>(
  { isSubmitting }: { isSubmitting: boolean },
  onChange: (value: Value) => void,
): (value: Value) => void {
  return isSubmitting ? () => undefined : onChange;
}

/** Binds any input of the kit: `{(field) => <Select label="Group" options={groups} {...field} />}`. */
export function FormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  children,
  ...binding
}: Binding<Input, Name, Output> & {
  children: (field: Bound<FieldPathValue<Input, Name>>) => ReactNode;
}): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState,
    formState,
  } = useController(binding);
  const error = useFieldMessage(fieldState.error?.message);
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  // A form focuses its first wrong field. These take no focus, so they come into view instead.
  useImperativeHandle(ref, () => ({ focus: () => frame.current && reveal?.(frame.current) }));
  return (
    <View ref={frame}>
      {children({ value, onChange: unlessSending(formState, onChange), error })}
    </View>
  );
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Input, FieldPathByValue<Input, string | undefined>, Output> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'ref'>): ReactNode {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
    formState,
  } = useController({ control, name });
  const error = useFieldMessage(fieldState.error?.message);
  return (
    <TextField
      value={value ?? ''}
      onChange={unlessSending(formState, onChange)}
      {...{ onBlur, ref, error }}
      {...props}
    />
  );
}
