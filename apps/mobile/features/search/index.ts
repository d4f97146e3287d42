export { HitBar } from './HitBar';
export { LibrarySearchScreen } from './LibrarySearchScreen';
export { LookUpSheet } from './LookUpSheet';
export { marksOn, type HitRef } from './found';
export { searchable } from './query';
export { SearchPanel } from './SearchPanel';
export { useBookSearch, type BookSearch } from './useBookSearch';
