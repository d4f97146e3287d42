export { ScheduleScreen } from './ScheduleScreen';
export { SlotScreen } from './SlotScreen';

declare module '@/components/navigation' {
  interface Routes {
    /** Without an id it adds a slot. */
    Slot: { slotId?: string } | undefined;
  }
}
