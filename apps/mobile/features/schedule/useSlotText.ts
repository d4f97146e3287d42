import type { Slot } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/components/ui';
import { useAllRecords } from '@/data';

export interface SlotText {
  /** `9:00 AM – 10:00 AM` */
  times: (slot: Slot) => string;
  /** Its room and group, as far as it has them. */
  places: (slot: Slot) => string[];
  /** Its day, times and places. */
  details: (slot: Slot) => string[];
  overlapMark: string;
}

export function useSlotText(): SlotText {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const groups = useAllRecords('groups');
  const times = ({ start, end }: Slot): string =>
    t('times', { start: formats.clock(start), end: formats.clock(end) });
  const places = ({ room, groupId }: Slot): string[] =>
    [room, groups.find(({ id }) => id === groupId)?.name ?? ''].filter(Boolean);
  const details = (slot: Slot): string[] => [
    formats.weekday(slot.weekday),
    times(slot),
    ...places(slot),
  ];
  return { times, places, details, overlapMark: t('overlap.mark') };
}
