import type { ReactNode } from 'react';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Field, fieldBox, type FieldProps } from './Field';
import { Box } from './primitives';

type Props = FieldProps & Pick<DateTimeInputProps, 'value' | 'onChange'>;

function DateTimeField({ mode, value, onChange, ...field }: Props & DateTimeInputProps): ReactNode {
  return (
    <Field {...field}>
      <Box className={fieldBox(field)}>
        <DateTimeInput mode={mode} label={field.label} value={value} onChange={onChange} />
      </Box>
    </Field>
  );
}

/** A day, as `YYYY-MM-DD`. */
export function DateField(props: Props): ReactNode {
  return <DateTimeField mode="date" {...props} />;
}

/** A time of day, as `HH:MM`. */
export function TimeField(props: Props): ReactNode {
  return <DateTimeField mode="time" {...props} />;
}
