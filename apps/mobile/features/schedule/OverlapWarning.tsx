import type { Slot, slotDetails } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Notice } from '@/components/ui';
import { useSlotText } from './useSlotText';
import { overlap } from './week';

interface Props {
  control: Control<z.input<typeof slotDetails>, unknown, z.output<typeof slotDetails>>;
  others: Slot[];
}

/** Names the slots that the form's times run into. It never stops a save. */
export function OverlapWarning({ control, others }: Props): ReactNode {
  const { t } = useTranslation('schedule');
  const { times } = useSlotText();
  const [weekday, start, end] = useWatch({ control, name: ['weekday', 'start', 'end'] });
  const met = others
    .filter((slot) => overlap(slot, { weekday, start, end }))
    .sort((a, b) => a.start.localeCompare(b.start));
  if (!start || end <= start || met.length === 0) return null;
  const slots = met.map((slot) => `${slot.subject} (${times(slot)})`).join(', ');
  return (
    <Notice tone="caution" title={t('overlap.title', { slots })} message={t('overlap.message')} />
  );
}
