import type { Slot } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/components/ui';
import { useAllRecords } from '@/data';

export interface SlotText {
  /** `9:00 AM – 10:00 AM` */
  times: (slot: Slot) => string;
  /** Its day, times, room and group, as far as it has them. */
  details: (slot: Slot) => string[];
  overlapMark: string;
}

export function useSlotText(): SlotText {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const groups = useAllRecords('groups');
  const times = ({ start, end }: Slot): string =>
    t('times', { start: formats.clock(start), end: formats.clock(end) });
  const details = (slot: Slot): string[] =>
    [
      formats.weekday(slot.weekday),
      times(slot),
      slot.room,
      groups.find(({ id }) => id === slot.groupId)?.name ?? '',
    ].filter(Boolean);
  return { times, details, overlapMark: t('overlap.mark') };
}
