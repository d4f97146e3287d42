import { LibraryScreen } from '@/features/library';
import type { TabEntry } from '../entries';

export const libraryTab: TabEntry = { component: LibraryScreen, icon: 'library' };
