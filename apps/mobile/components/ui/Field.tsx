import type { ReactNode } from 'react';
import { classes } from './classes';
import { Box } from './primitives';
import { Text } from './Text';

/** What every labelled input takes. */
export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the place makes the purpose plain. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Layout of the whole field, such as `flex-1`. */
  className?: string;
}

interface Props extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  className,
  children,
}: Props): ReactNode {
  const note = error ?? hint;
  return (
    <Box className={classes('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {note || counter ? (
        <Box className="flex-row gap-3">
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            aria-live="polite"
            tone={error ? 'danger' : 'muted'}
            className="flex-1"
          >
            {note}
          </Text>
          {counter}
        </Box>
      ) : null}
    </Box>
  );
}

/** The classes of the filled box that holds an input. */
export function fieldBox({ error, focused }: { error?: string; focused?: boolean }): string {
  const resting = focused ? 'border-accent-ink' : 'border-transparent';
  return classes(
    'min-h-[48px] flex-row items-center rounded-xl border-2 bg-field',
    error ? 'border-danger-ink' : resting,
  );
}
