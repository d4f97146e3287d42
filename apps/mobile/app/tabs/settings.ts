import { SettingsScreen } from '@/features/settings';
import type { TabEntry } from '../entries';

export const settingsTab: TabEntry = { component: SettingsScreen, icon: 'settings' };
