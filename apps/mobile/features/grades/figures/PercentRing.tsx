import type { Percent } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { ProgressRing, useFormats } from '@/components/ui';
import { toneOf } from './tone';

interface Props {
  percent: Percent;
  label: string;
  size?: number;
}

export function PercentRing({ percent, label, size = 68 }: Props): ReactNode {
  const formats = useFormats();
  return (
    <ProgressRing value={(percent ?? 0) / 100} label={label} size={size} tone={toneOf(percent)}>
      {percent === null ? '–' : formats.percent(percent)}
    </ProgressRing>
  );
}
