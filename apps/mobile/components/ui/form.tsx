import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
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
import type { z } from 'zod';
import { TextField, type TextFieldProps } from './TextField';
import { useFieldMessage } from './useFieldMessage';

/** A form that is checked by one of the contract's schemas, and submits what the schema returns. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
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

/** Binds any input of the kit: `{(field) => <Select label="Group" options={groups} {...field} />}`. */
export function FormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  children,
  ...binding
}: Binding<Input, Name, Output> & {
  children: (field: Bound<FieldPathValue<Input, Name>>) => ReactNode;
}): ReactNode {
  const { field, fieldState } = useController(binding);
  const error = useFieldMessage(fieldState.error?.message);
  return children({ value: field.value, onChange: field.onChange, error });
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
  } = useController({ control, name });
  const error = useFieldMessage(fieldState.error?.message);
  return <TextField value={value ?? ''} {...{ onChange, onBlur, ref, error }} {...props} />;
}
