import { ReaderScreen } from '@/features/reader';
import { LibrarySearchScreen } from '@/features/search';
import type { FeatureEntry } from '../entries';

export const reader: FeatureEntry = {
  screens: {
    Reader: {
      component: ReaderScreen,
      path: 'read/:materialId',
      parse: { page: Number, hit: Number, wholeWord: (text) => text === 'true' },
    },
    LibrarySearch: { component: LibrarySearchScreen, path: 'search' },
  },
};
