export { LibraryScreen } from './LibraryScreen';
export { useSubjectColor } from './useSubjectColor';
