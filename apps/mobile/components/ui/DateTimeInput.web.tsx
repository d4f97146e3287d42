import type { ReactNode } from 'react';
import type { DateTimeInputProps } from './DateTimeInput.types';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-11 w-full min-w-0 rounded-[10px] bg-transparent px-3 font-sans text-[16px] text-ink"
    />
  );
}
