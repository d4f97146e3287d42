import { ScheduleScreen } from '@/features/schedule';
import type { TabEntry } from '../entries';

export const scheduleTab: TabEntry = { component: ScheduleScreen, icon: 'calendar' };
