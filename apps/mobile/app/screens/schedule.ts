import { SlotScreen } from '@/features/schedule';
import type { FeatureEntry } from '../entries';

export const schedule: FeatureEntry = {
  screens: { Slot: { component: SlotScreen, path: 'schedule/slot' } },
};
