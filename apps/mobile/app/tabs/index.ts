import { groupsTab } from './groups';
import { libraryTab } from './library';
import { messagesTab } from './messages';
import { scheduleTab } from './schedule';
import { settingsTab } from './settings';

/** In the order of the tab bar. A tab's `key` is its address, and the namespace of its title. */
export const tabs = [
  { name: 'Library', key: 'library', ...libraryTab },
  { name: 'Groups', key: 'groups', ...groupsTab },
  { name: 'Messages', key: 'messages', ...messagesTab },
  { name: 'Schedule', key: 'schedule', ...scheduleTab },
  { name: 'Settings', key: 'settings', ...settingsTab },
] as const;
